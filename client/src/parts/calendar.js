// The month grid's library.

export default {
  Calendar: () => require("react-native-calendars/src/calendar").default,
};
