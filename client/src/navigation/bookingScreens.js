// The booking, inspection and report screens, as entries for the navigator's table.

import { fromPart } from "../components/shared";

const screenFor =
  (...roles) =>
  (component, title, path) => ({ component, title, path, roles });
const [owner, staff, both] = [screenFor("owner"), screenFor("staff"), screenFor("owner", "staff")];

export const BOOKING_SCREENS = {
  Appointments: owner(fromPart("owner", "AppointmentsScreen"), "Appointments", "appointments"),
  BookSlot: both(fromPart("occasional", "BookSlotScreen"), "Book", "book"),
  Bookings: staff(fromPart("staff", "BookingsScreen"), "Bookings", "bookings"),
  UnitHandover: staff(fromPart("staff", "UnitScreen"), "Unit", "units/:unitId"),
  UnitHistory: both(fromPart("occasional", "UnitHistoryScreen"), "Unit history", "units/:unitId/history"),
  SlotTemplates: staff(fromPart("staff", "SlotTemplatesScreen"), "Weekly slots", "setup/slots"),
  Holidays: staff(fromPart("staff", "HolidaysScreen"), "Holidays", "setup/holidays"),
  InspectionRun: {
    ...staff(fromPart("staff", "InspectionRunScreen"), "Joint inspection", "units/:unitId/inspection"),
    // From iOS 26 a swipe to the right goes back from anywhere, the signature pad included.
    gestureEnabled: false,
  },
  SignOff: both(fromPart("occasional", "SignOffScreen"), "Sign-off record", "sign-offs/:id"),
  Report: both(fromPart("occasional", "ReportScreen"), "Sign-off report", "report"),
};
