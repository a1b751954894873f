// Every screen behind sign-in: its title, its address in a browser, and the roles that have it.
// Those that tabs.js names for a role are its tabs; the rest open over them.

import AccountScreen from "../components/account/AccountScreen";
import DayScreen from "../components/jobs/DayScreen";
import JobPlanScreen from "../components/jobs/JobPlanScreen";
import JobScreen from "../components/jobs/JobScreen";
import JobsScreen from "../components/jobs/JobsScreen";
import WorkloadScreen from "../components/jobs/WorkloadScreen";
import CheckerListScreen from "../components/lodging/checkerList/CheckerListScreen";
import CommonFeedbackScreen from "../components/lodging/CommonFeedbackScreen";
import CorrectScreen from "../components/lodging/CorrectScreen";
import LodgeScreen from "../components/lodging/LodgeScreen";
import UnsentScreen from "../components/outbox/UnsentScreen";
import MessageCasesScreen from "../components/messages/MessageCasesScreen";
import MessagesScreen from "../components/messages/MessagesScreen";
import { useUnreadCount } from "../components/messages/useMessages";
import { BOOKING_SCREENS } from "./bookingScreens";
import { DEFECT_SCREENS } from "./defectScreens";
import { SETUP_SCREENS } from "./setupScreens";
import { STAFF_SCREENS } from "./staffScreens";

const EVERYONE = ["owner", "staff", "contractor"];

export const SCREENS = {
  ...BOOKING_SCREENS,
  ...DEFECT_SCREENS,
  ...SETUP_SCREENS,
  ...STAFF_SCREENS,
  Messages: {
    component: MessagesScreen,
    title: "Messages",
    path: "messages",
    roles: EVERYONE,
    useBadge: useUnreadCount,
  },
  MessageCases: {
    component: MessageCasesScreen,
    title: "Message",
    path: "messages/:id",
    roles: ["owner", "contractor"],
  },
  Jobs: { component: JobsScreen, title: "Jobs", path: "jobs", roles: ["contractor"] },
  Day: { component: DayScreen, title: "Day", path: "day", roles: ["contractor"] },
  Workload: {
    component: WorkloadScreen,
    title: "Your firms",
    path: "firms",
    roles: ["contractor"],
  },
  Job: { component: JobScreen, title: "Job", path: "jobs/:id", roles: ["contractor"] },
  JobPlan: {
    component: JobPlanScreen,
    title: "Floor plan",
    path: "jobs/:id/plan",
    roles: ["contractor"],
  },
  Lodge: {
    component: LodgeScreen,
    title: "Lodge a defect",
    path: "lodge",
    roles: ["owner", "staff"],
  },
  CheckerList: {
    component: CheckerListScreen,
    title: "A checker’s list",
    path: "lodge/list",
    roles: ["owner", "staff"],
  },
  Correct: {
    component: CorrectScreen,
    title: "Correct",
    path: "cases/:id/correct",
    roles: ["owner", "staff"],
  },
  CommonFeedback: {
    component: CommonFeedbackScreen,
    title: "Common property feedback",
    path: "common-feedback",
    roles: ["staff"],
  },
  Unsent: { component: UnsentScreen, title: "Unsent work", path: "unsent", roles: EVERYONE },
  Account: { component: AccountScreen, title: "Account", path: "account", roles: EVERYONE },
};
