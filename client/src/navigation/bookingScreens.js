// The booking, inspection and report screens, as entries for the navigator's table.

import AppointmentsScreen from "../components/bookings/AppointmentsScreen";
import BookingsScreen from "../components/bookings/BookingsScreen";
import BookSlotScreen from "../components/bookings/BookSlotScreen";
import HolidaysScreen from "../components/bookings/HolidaysScreen";
import SlotTemplatesScreen from "../components/bookings/SlotTemplatesScreen";
import InspectionRunScreen from "../components/inspections/InspectionRunScreen";
import SignOffScreen from "../components/inspections/SignOffScreen";
import ReportScreen from "../components/reports/ReportScreen";
import UnitHistoryScreen from "../components/reports/UnitHistoryScreen";
import UnitScreen from "../components/unit/UnitScreen";

const screenFor =
  (...roles) =>
  (component, title, path) => ({ component, title, path, roles });
const [owner, staff, both] = [screenFor("owner"), screenFor("staff"), screenFor("owner", "staff")];

export const BOOKING_SCREENS = {
  Appointments: owner(AppointmentsScreen, "Appointments", "appointments"),
  BookSlot: both(BookSlotScreen, "Book", "book"),
  Bookings: staff(BookingsScreen, "Bookings", "bookings"),
  UnitHandover: staff(UnitScreen, "Unit", "units/:unitId"),
  UnitHistory: both(UnitHistoryScreen, "Unit history", "units/:unitId/history"),
  SlotTemplates: staff(SlotTemplatesScreen, "Weekly slots", "setup/slots"),
  Holidays: staff(HolidaysScreen, "Holidays", "setup/holidays"),
  InspectionRun: {
    ...staff(InspectionRunScreen, "Joint inspection", "units/:unitId/inspection"),
    // From iOS 26 a swipe to the right goes back from anywhere, the signature pad included.
    gestureEnabled: false,
  },
  SignOff: both(SignOffScreen, "Sign-off record", "sign-offs/:id"),
  Report: both(ReportScreen, "Sign-off report", "report"),
};
