// The booking, inspection and report screens, as entries for the navigator's table.

import { msg } from "handover-rules/language";
import { fromPart } from "../components/shared";

const screenFor =
  (...roles) =>
  (component, title, path) => ({ component, title, path, roles });
const [owner, staff, both] = [screenFor("owner"), screenFor("staff"), screenFor("owner", "staff")];

export const BOOKING_SCREENS = {
  Appointments: owner(
    fromPart("details", "AppointmentsScreen"),
    msg("Appointments"),
    "appointments",
  ),
  BookSlot: both(fromPart("details", "BookSlotScreen"), msg("Book"), "book"),
  Bookings: staff(fromPart("staff", "BookingsScreen"), "Bookings", "bookings"),
  UnitHandover: staff(fromPart("staff", "UnitScreen"), "Unit", "units/:unitId"),
  UnitHistory: both(
    fromPart("details", "UnitHistoryScreen"),
    msg("Unit history"),
    "units/:unitId/history",
  ),
  SlotTemplates: staff(fromPart("staff", "SlotTemplatesScreen"), "Weekly slots", "setup/slots"),
  Holidays: staff(fromPart("staff", "HolidaysScreen"), "Holidays", "setup/holidays"),
  InspectionRun: {
    ...staff(
      fromPart("staff", "InspectionRunScreen"),
      "Joint inspection",
      "units/:unitId/inspection",
    ),
    // From iOS 26 a swipe to the right goes back from anywhere, the signature pad included.
    gestureEnabled: false,
  },
  SignOff: both(fromPart("details", "SignOffScreen"), msg("Sign-off record"), "sign-offs/:id"),
  Report: both(fromPart("details", "ReportScreen"), msg("Sign-off report"), "report"),
};
