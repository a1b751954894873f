// The days that remain beside the target date, or the day on which the case closed.

import { formatDay } from "handover-rules/dates";
import DueLabel from "../caseParts/DueLabel";
import { Row, Text } from "../shared";

export default function TargetLine({ defect }) {
  if (defect.unsent) {
    return (
      <Text variant="small" tone="muted">
        It gets its target date once it is sent.
      </Text>
    );
  }
  return (
    <Row wrap between>
      <DueLabel defect={defect} />
      {defect.status !== "closed" && (
        <Text variant="small" tone="muted">
          {`Target ${formatDay(defect.targetDate)}`}
        </Text>
      )}
    </Row>
  );
}
