// Every screen behind sign-in: its title, its address in a browser, and the roles that have it.
// Those that tabs.js names for a role are its tabs; the rest open over them.

import { msg } from "handover-rules/language";
import { fromPart } from "../components/shared";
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
    title: msg("Messages"),
    path: "messages",
    roles: EVERYONE,
    useBadge: useUnreadCount,
  },
  MessageCases: {
    component: fromPart("details", "MessageCasesScreen"),
    title: msg("Message"),
    path: "messages/:id",
    roles: ["owner", "contractor"],
  },
  Jobs: {
    component: fromPart("contractor", "JobsScreen"),
    title: msg("Jobs"),
    path: "jobs",
    roles: ["contractor"],
  },
  Day: {
    component: fromPart("details", "DayScreen"),
    title: msg("Day"),
    path: "day",
    roles: ["contractor"],
  },
  Workload: {
    component: fromPart("details", "WorkloadScreen"),
    title: msg("Your firms"),
    path: "firms",
    roles: ["contractor"],
  },
  Job: {
    component: fromPart("details", "JobScreen"),
    title: msg("Job"),
    path: "jobs/:id",
    roles: ["contractor"],
  },
  JobPlan: {
    component: fromPart("details", "JobPlanScreen"),
    title: msg("Floor plan"),
    path: "jobs/:id/plan",
    roles: ["contractor"],
  },
  Lodge: {
    component: fromPart("details", "LodgeScreen"),
    title: msg("Lodge a defect"),
    path: "lodge",
    roles: ["owner", "staff"],
  },
  CheckerList: {
    component: fromPart("details", "CheckerListScreen"),
    title: msg("A checker’s list"),
    path: "lodge/list",
    roles: ["owner", "staff"],
  },
  Correct: {
    component: fromPart("details", "CorrectScreen"),
    title: msg("Correct"),
    path: "cases/:id/correct",
    roles: ["owner", "staff"],
  },
  CommonFeedback: {
    component: fromPart("staff", "CommonFeedbackScreen"),
    title: "Common property feedback",
    path: "common-feedback",
    roles: ["staff"],
  },
  Unsent: {
    component: fromPart("details", "UnsentScreen"),
    title: msg("Unsent work"),
    path: "unsent",
    roles: EVERYONE,
  },
  Account: {
    component: fromPart("details", "AccountScreen"),
    title: msg("Account"),
    path: "account",
    roles: EVERYONE,
  },
};
