// Who changed a unit's bookings and handover status, newest first.

import {
  BOOKING_STATUS_LABELS,
  CHANGE_REASON_LABELS,
  HANDOVER_LABELS,
  KIND_LABELS,
} from "handover-rules/bookings";
import { formatInstant } from "handover-rules/dates";
import { useHandoverChanges } from "../../hooks/bookingQueries";
import { joinDetails } from "../../utils/words";
import { Card, ListRow } from "../shared";

export default function HandoverHistoryCard({ unit }) {
  const { data: changes = [] } = useHandoverChanges(unit.id);
  if (changes.length === 0) return null;

  const when = (instant) => formatInstant(instant, unit.timezone, "D MMM YYYY, h:mm a");
  const titleOf = ({ bookingId, kind, startsAt, toStatus }) =>
    bookingId
      ? `${BOOKING_STATUS_LABELS[toStatus]}: ${KIND_LABELS[kind].toLowerCase()} on ${when(startsAt)}`
      : HANDOVER_LABELS[toStatus];

  return (
    <Card flush title="Handover history">
      {[...changes].reverse().map((change) => (
        <ListRow
          key={change.id}
          title={titleOf(change)}
          detail={joinDetails(
            CHANGE_REASON_LABELS[change.reason],
            `${change.actorName} (${change.actorRole}), ${when(change.at)}`,
          )}
        />
      ))}
    </Card>
  );
}
