// What is wrong, where, and by when it is to be put right.

import { SEVERITY_LABELS } from "handover-rules/defectTerms";
import { placeOf } from "handover-rules/unitRefs";
import { areaOf, isNamedByNote, titleOf } from "../caseParts/jobWords";
import { Card, Chip, Divider, Stack, Text } from "../shared";
import DefectChips from "../caseParts/DefectChips";
import UnitLink from "../caseParts/UnitLink";
import CaseClocks from "./CaseClocks";
import TargetLine from "./TargetLine";

export default function CaseSummaryCard({ defect }) {
  const { severity, status, locationNote, afterLiability } = defect;
  const namedByNote = isNamedByNote(defect);
  const severityIsMarked = severity === "high" && status !== "closed";
  return (
    <Card>
      <Stack gap="xs">
        <UnitLink unitId={defect.unitId} variant="label" tone="primary">
          {[placeOf(defect), areaOf(defect)].join(" · ")}
        </UnitLink>
        <Text selectable variant={namedByNote ? "strong" : "heading"}>
          {titleOf(defect)}
        </Text>
        {locationNote && !namedByNote ? <Text selectable>{locationNote}</Text> : null}
      </Stack>
      <DefectChips defect={defect}>
        {severity && !severityIsMarked ? (
          <Chip label={`${SEVERITY_LABELS[severity]} severity`} />
        ) : null}
        {defect.fromEarlierOwner && <Chip label="Earlier owner’s details hidden" icon="eye-off" />}
        {afterLiability && (
          <Chip label="Lodged after the liability period" tone="warning" icon="shield-off" />
        )}
      </DefectChips>
      <Divider />
      <TargetLine defect={defect} />
      <CaseClocks defect={defect} />
    </Card>
  );
}
