// A defect in an inspection's list: what and where it is, beside a chip.

import { SOMETHING_ELSE } from "handover-rules/defectTerms";
import { term } from "handover-rules/language";
import { caseNameOf } from "../caseParts/caseWords";
import { categoryOf } from "../caseParts/jobWords";
import { joinDetails } from "../../utils/words";
import { stickerMark } from "../caseParts/stickerMarks";
import { InEnglish, Row, Stack, Text } from "../shared";

export default function DefectSummary({ defect, chip }) {
  // A signed record keeps only the words, so the item itself says that it is unlisted.
  const namedByNote = defect.item === SOMETHING_ELSE && Boolean(defect.locationNote);
  return (
    <Stack gap="xs">
      <Row between wrap>
        <Text variant="small" tone="muted">
          {joinDetails(caseNameOf(defect), stickerMark(defect)?.label, categoryOf(defect))}
        </Text>
        {chip}
      </Row>
      {namedByNote ? (
        <Text variant="strong">{defect.locationNote}</Text>
      ) : (
        <>
          <Text variant="strong">{term(defect.item)}</Text>
          <InEnglish terms={[defect.category, defect.item]} />
          {defect.locationNote ? <Text variant="small">{defect.locationNote}</Text> : null}
        </>
      )}
    </Stack>
  );
}
