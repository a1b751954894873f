// A defect in an inspection's list: what and where it is, beside a chip.

import { caseLabel } from "handover-rules/inspections";
import { joinDetails } from "../../utils/words";
import { stickerMark } from "../caseParts/stickerMarks";
import { Row, Stack, Text } from "../shared";

export default function DefectSummary({ defect, chip }) {
  return (
    <Stack gap="xs">
      <Row between wrap>
        <Text variant="small" tone="muted">
          {joinDetails(caseLabel(defect), stickerMark(defect)?.label, defect.category)}
        </Text>
        {chip}
      </Row>
      <Text variant="strong">{defect.item}</Text>
      {defect.locationNote ? <Text variant="small">{defect.locationNote}</Text> : null}
    </Stack>
  );
}
