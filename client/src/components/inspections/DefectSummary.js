// A defect in an inspection's list: what and where it is, beside a chip.

import { caseLabel } from "handover-rules/inspections";
import { Row, Stack, Text } from "../shared";

export default function DefectSummary({ defect, chip }) {
  return (
    <Stack gap="xs">
      <Row between wrap>
        <Text variant="small" tone="muted">{`${caseLabel(defect)} · ${defect.category}`}</Text>
        {chip}
      </Row>
      <Text variant="strong">{defect.item}</Text>
      {defect.locationNote ? <Text variant="small">{defect.locationNote}</Text> : null}
    </Stack>
  );
}
