// The screens on which an owner's app opens.

export default {
  DefectsScreen: () => require("../components/defects/DefectsScreen").default,
  HomeScreen: () => require("../components/home/HomeScreen").default,
  ToConfirmScreen: () => require("../components/defects/ToConfirmScreen").default,
};
