// The staff's dashboard and queue, as entries for the navigator's table.

import DashboardScreen from "../components/dashboard/DashboardScreen";
import CasesScreen from "../components/queue/CasesScreen";
import UsualContractorsScreen from "../components/queue/UsualContractorsScreen";

const roles = ["staff"];

export const STAFF_SCREENS = {
  Dashboard: { component: DashboardScreen, title: "Dashboard", path: "dashboard", roles },
  Cases: { component: CasesScreen, title: "Cases", path: "cases", roles },
  UsualContractors: {
    component: UsualContractorsScreen,
    title: "Usual contractors",
    path: "setup/usual-contractors",
    roles,
  },
};
