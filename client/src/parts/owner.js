// The owner's everyday screens. Staff use the case and the wizard too.

export default {
  AppointmentsScreen: () => require("../components/bookings/AppointmentsScreen"),
  CaseScreen: () => require("../components/defects/CaseScreen"),
  DefectsScreen: () => require("../components/defects/DefectsScreen"),
  HomeScreen: () => require("../components/home/HomeScreen"),
  LodgeScreen: () => require("../components/lodging/LodgeScreen"),
  ToConfirmScreen: () => require("../components/defects/ToConfirmScreen"),
};
