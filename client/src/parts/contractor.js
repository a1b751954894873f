// The screen on which a contractor's app opens.

export default {
  JobsScreen: () => require("../components/jobs/JobsScreen").default,
};
