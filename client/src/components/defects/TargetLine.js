// The days that remain beside the target date, or the day on which the case closed.

import { targetHasMoved } from "handover-rules/clocks";
import { formatDay } from "handover-rules/dates";
import { t } from "handover-rules/language";
import DueLabel from "../caseParts/DueLabel";
import { Row, Stack, Text } from "../shared";

export default function TargetLine({ defect }) {
  if (defect.unsent) {
    return (
      <Text variant="small" tone="muted">
        {t("It gets its target date once it is sent.")}
      </Text>
    );
  }
  return (
    <Stack gap="xs">
      <Row wrap between>
        <DueLabel defect={defect} />
        {defect.status !== "closed" && (
          <Text variant="small" tone="muted">
            {t("Target {date}", { date: formatDay(defect.targetDate) })}
          </Text>
        )}
      </Row>
      {targetHasMoved(defect) && (
        <Text variant="small" tone="muted">
          {t("The target was first {date}.", { date: formatDay(defect.firstTargetDate) })}
        </Text>
      )}
    </Stack>
  );
}
