// The screens that open over a role's first ones. Roles share much of them, so they are one part.

export default {
  AccountScreen: () => require("../components/account/AccountScreen").default,
  AppointmentsScreen: () => require("../components/bookings/AppointmentsScreen").default,
  BookSlotScreen: () => require("../components/bookings/BookSlotScreen").default,
  Calendar: () => require("react-native-calendars/src/calendar").default,
  CaseScreen: () => require("../components/defects/CaseScreen").default,
  CheckerListScreen: () => require("../components/lodging/checkerList/CheckerListScreen").default,
  ContractorViewScreen: () => require("../components/privacy/ContractorViewScreen").default,
  CorrectScreen: () => require("../components/lodging/CorrectScreen").default,
  DayScreen: () => require("../components/jobs/DayScreen").default,
  JobPlanScreen: () => require("../components/jobs/JobPlanScreen").default,
  JobScreen: () => require("../components/jobs/JobScreen").default,
  LodgeScreen: () => require("../components/lodging/LodgeScreen").default,
  MessageCasesScreen: () => require("../components/messages/MessageCasesScreen").default,
  ReportScreen: () => require("../components/reports/ReportScreen").default,
  SignOffScreen: () => require("../components/inspections/SignOffScreen").default,
  UnitHistoryScreen: () => require("../components/reports/UnitHistoryScreen").default,
  UnitPeopleScreen: () => require("../components/privacy/UnitPeopleScreen").default,
  UnitPlanScreen: () => require("../components/plans/UnitPlanScreen").default,
  UnsentScreen: () => require("../components/outbox/UnsentScreen").default,
  WorkloadScreen: () => require("../components/jobs/WorkloadScreen").default,
};
