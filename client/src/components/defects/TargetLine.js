// The days that remain beside the target date, or the day on which the case closed.

import { formatDay } from "handover-rules/dates";
import { DueLabel, Row, Text } from "../shared";

/** `closedHow` takes the place of the target date on a closed case. */
export default function TargetLine({ defect, closedHow }) {
  if (defect.unsent) {
    return (
      <Text variant="small" tone="muted">
        It gets its target date once it is sent.
      </Text>
    );
  }
  const aside = defect.status === "closed" ? closedHow : `Target ${formatDay(defect.targetDate)}`;
  return (
    <Row wrap between>
      <DueLabel defect={defect} />
      {aside ? (
        <Text variant="small" tone="muted">
          {aside}
        </Text>
      ) : null}
    </Row>
  );
}
