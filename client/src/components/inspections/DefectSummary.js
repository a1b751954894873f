// A defect in an inspection's list: what and where it is, beside a chip.

import { term } from "handover-rules/language";
import { caseNameOf } from "../caseParts/caseWords";
import { joinDetails } from "../../utils/words";
import { stickerMark } from "../caseParts/stickerMarks";
import { InEnglish, Row, Stack, Text } from "../shared";

export default function DefectSummary({ defect, chip }) {
  return (
    <Stack gap="xs">
      <Row between wrap>
        <Text variant="small" tone="muted">
          {joinDetails(caseNameOf(defect), stickerMark(defect)?.label, term(defect.category))}
        </Text>
        {chip}
      </Row>
      <Text variant="strong">{term(defect.item)}</Text>
      <InEnglish terms={[defect.category, defect.item]} />
      {defect.locationNote ? <Text variant="small">{defect.locationNote}</Text> : null}
    </Stack>
  );
}
