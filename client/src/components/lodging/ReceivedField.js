// The earlier day on which staff received a defect that they lodge for an owner.

import { RECEIVED_WITHIN_DAYS } from "handover-rules/clocks";
import { addDays } from "handover-rules/dates";
import { useUser } from "../../context/SessionContext";
import useToday from "../../hooks/useToday";
import DateField from "../calendar/DateField";

/** Owners get nothing here. */
export default function ReceivedField({ unit: { developmentId, timezone }, ...field }) {
  const { role } = useUser();
  const today = useToday(timezone);
  if (role !== "staff") return null;
  return (
    <DateField
      allowHolidays
      clearable
      label="Received from the owner"
      placeholder="Today"
      hint="The one month to rectify runs from this day. It cannot be changed later."
      // A day short, so that a lodge which waits overnight in the outbox is still accepted.
      minDay={addDays(today, 1 - RECEIVED_WITHIN_DAYS)}
      maxDay={today}
      {...{ developmentId, timezone, ...field }}
    />
  );
}
