// The staff's dashboard and queue, as entries for the navigator's table.

import DashboardScreen from "../components/dashboard/DashboardScreen";
import WeeklyReportScreen from "../components/dashboard/WeeklyReportScreen";
import CasesScreen from "../components/queue/CasesScreen";
import UsualContractorsScreen from "../components/queue/UsualContractorsScreen";
import StaffCaseScreen from "../components/triage/StaffCaseScreen";
import TriageScreen from "../components/triage/TriageScreen";

const roles = ["staff"];

export const STAFF_SCREENS = {
  Dashboard: { component: DashboardScreen, title: "Dashboard", path: "dashboard", roles },
  WeeklyReport: {
    component: WeeklyReportScreen,
    title: "Weekly report",
    path: "weekly-report",
    roles,
  },
  Cases: { component: CasesScreen, title: "Cases", path: "cases", roles },
  Triage: { component: TriageScreen, title: "Triage", path: "cases/triage", roles },
  // Owners have a screen of the same name, with no list beside it.
  StaffCase: { name: "Case", component: StaffCaseScreen, title: "Case", path: "cases/:id", roles },
  UsualContractors: {
    component: UsualContractorsScreen,
    title: "Usual contractors",
    path: "setup/usual-contractors",
    roles,
  },
};
