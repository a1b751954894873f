// The screens that owners and staff open now and then.

export default {
  BookSlotScreen: () => require("../components/bookings/BookSlotScreen"),
  CheckerListScreen: () => require("../components/lodging/checkerList/CheckerListScreen"),
  ContractorViewScreen: () => require("../components/privacy/ContractorViewScreen"),
  CorrectScreen: () => require("../components/lodging/CorrectScreen"),
  ReportScreen: () => require("../components/reports/ReportScreen"),
  SignOffScreen: () => require("../components/inspections/SignOffScreen"),
  UnitHistoryScreen: () => require("../components/reports/UnitHistoryScreen"),
  UnitPeopleScreen: () => require("../components/privacy/UnitPeopleScreen"),
  UnitPlanScreen: () => require("../components/plans/UnitPlanScreen"),
};
