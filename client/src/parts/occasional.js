// The screens that owners and staff open now and then.

export default {
  BookSlotScreen: () => require("../components/bookings/BookSlotScreen").default,
  CheckerListScreen: () => require("../components/lodging/checkerList/CheckerListScreen").default,
  ContractorViewScreen: () => require("../components/privacy/ContractorViewScreen").default,
  CorrectScreen: () => require("../components/lodging/CorrectScreen").default,
  ReportScreen: () => require("../components/reports/ReportScreen").default,
  SignOffScreen: () => require("../components/inspections/SignOffScreen").default,
  UnitHistoryScreen: () => require("../components/reports/UnitHistoryScreen").default,
  UnitPeopleScreen: () => require("../components/privacy/UnitPeopleScreen").default,
  UnitPlanScreen: () => require("../components/plans/UnitPlanScreen").default,
};
