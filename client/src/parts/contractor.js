// The contractor's screens.

export default {
  DayScreen: () => require("../components/jobs/DayScreen").default,
  JobPlanScreen: () => require("../components/jobs/JobPlanScreen").default,
  JobScreen: () => require("../components/jobs/JobScreen").default,
  JobsScreen: () => require("../components/jobs/JobsScreen").default,
  WorkloadScreen: () => require("../components/jobs/WorkloadScreen").default,
};
