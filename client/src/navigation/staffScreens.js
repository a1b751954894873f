// The staff's dashboard and queue, as entries for the navigator's table.

import { fromPart } from "../components/shared";

const roles = ["staff"];

export const STAFF_SCREENS = {
  Dashboard: {
    component: fromPart("staff", "DashboardScreen"),
    title: "Dashboard",
    path: "dashboard",
    roles,
  },
  WeeklyReport: {
    component: fromPart("staff", "WeeklyReportScreen"),
    title: "Weekly report",
    path: "weekly-report",
    roles,
  },
  Cases: { component: fromPart("staff", "CasesScreen"), title: "Cases", path: "cases", roles },
  Triage: {
    component: fromPart("staff", "TriageScreen"),
    title: "Triage",
    path: "cases/triage",
    roles,
  },
  // Owners have a screen of the same name, with no list beside it.
  StaffCase: {
    name: "Case",
    component: fromPart("staff", "StaffCaseScreen"),
    title: "Case",
    path: "cases/:id",
    roles,
  },
  UsualContractors: {
    component: fromPart("staff", "UsualContractorsScreen"),
    title: "Usual contractors",
    path: "setup/usual-contractors",
    roles,
  },
};
