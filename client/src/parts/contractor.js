// The contractor's screens.

export default {
  DayScreen: () => require("../components/jobs/DayScreen"),
  JobPlanScreen: () => require("../components/jobs/JobPlanScreen"),
  JobScreen: () => require("../components/jobs/JobScreen"),
  JobsScreen: () => require("../components/jobs/JobsScreen"),
  WorkloadScreen: () => require("../components/jobs/WorkloadScreen"),
};
