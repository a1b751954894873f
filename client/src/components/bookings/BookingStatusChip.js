// A booking's status, or its flag when its day has become a holiday.

import { BOOKING_STATUS_LABELS } from "handover-rules/bookings";
import { t } from "handover-rules/language";
import { Chip } from "../shared";

const TONES = { booked: "primary", attended: "success", noShow: "danger" };

export default function BookingStatusChip({ booking: { status, holidayName } }) {
  if (holidayName) return <Chip label={t("Holiday")} tone="warning" icon="flag" />;
  return <Chip label={t(BOOKING_STATUS_LABELS[status])} tone={TONES[status] ?? "neutral"} />;
}
