// What is wrong, where, and by when it is to be put right.

import { t } from "handover-rules/language";
import { placeOf } from "handover-rules/unitRefs";
import ItemInEnglish from "../caseParts/ItemInEnglish";
import { SEVERITY_NAMES } from "./severityNames";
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
        <ItemInEnglish defect={defect} />
        {locationNote && !namedByNote ? <Text selectable>{locationNote}</Text> : null}
      </Stack>
      <DefectChips defect={defect}>
        {severity && !severityIsMarked ? <Chip label={t(SEVERITY_NAMES[severity])} /> : null}
        {defect.fromEarlierOwner && (
          <Chip label={t("Earlier owner’s details hidden")} icon="eye-off" />
        )}
        {afterLiability && (
          <Chip label={t("Lodged after the liability period")} tone="warning" icon="shield-off" />
        )}
      </DefectChips>
      <Divider />
      <TargetLine defect={defect} />
      <CaseClocks defect={defect} />
    </Card>
  );
}
