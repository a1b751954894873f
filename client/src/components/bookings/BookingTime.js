// When a booking is, with a warning if its day has since become a holiday.

import { formatDay } from "handover-rules/dates";
import { msg, t } from "handover-rules/language";
import { useUser } from "../../context/SessionContext";
import { timeRange } from "./appointments";
import { Notice, Stack, Text } from "../shared";

const HOLIDAY_ADVICE = {
  owner: msg("Your managing agent will move this appointment."),
  staff: "Move this booking to another day.",
};

export default function BookingTime({ booking, unit, detail }) {
  const { role } = useUser();
  return (
    <>
      <Stack gap="xs">
        {detail ? <Text tone="muted">{detail}</Text> : null}
        <Text variant="strong">{formatDay(booking.date, "dddd D MMMM YYYY")}</Text>
        <Text>{timeRange(booking, unit.timezone)}</Text>
      </Stack>
      {booking.holidayName ? (
        <Notice
          tone="warning"
          title={t("This day is now a holiday: {name}", { name: booking.holidayName })}
        >
          {t(HOLIDAY_ADVICE[role])}
        </Notice>
      ) : null}
    </>
  );
}
