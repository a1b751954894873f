// The owner's everyday screens. Staff use the case and the wizard too.

export default {
  AppointmentsScreen: () => require("../components/bookings/AppointmentsScreen").default,
  CaseScreen: () => require("../components/defects/CaseScreen").default,
  DefectsScreen: () => require("../components/defects/DefectsScreen").default,
  HomeScreen: () => require("../components/home/HomeScreen").default,
  LodgeScreen: () => require("../components/lodging/LodgeScreen").default,
  ToConfirmScreen: () => require("../components/defects/ToConfirmScreen").default,
};
