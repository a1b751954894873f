// One defect in an owner's or a staff list.

import { placeOf } from "handover-rules/unitRefs";
import { memo } from "react";
import { StyleSheet } from "react-native";
import useToday from "../../hooks/useToday";
import { spacing } from "../../services/styles/tokens";
import { areaOf, isNamedByNote, titleOf } from "../jobs/jobWords";
import Photo from "../photos/Photo";
import { Card, Row, Stack, Text } from "../shared";
import { describeDue } from "../shared/DueLabel";
import { caseNameOf } from "./caseWords";
import DefectChips, { chipWordsOf } from "./DefectChips";
import TargetLine from "./TargetLine";

/**
 * @param {boolean} [props.showPlace] for a list that spans units
 * @param {string} [props.detail] one more line, such as who the case waits on
 */
function DefectCard({ defect, onOpen, showPlace, detail, style }) {
  const today = useToday(defect.timezone);
  const about = [caseNameOf(defect), showPlace && placeOf(defect), defect.room && areaOf(defect)];
  const due = !defect.unsent && describeDue(defect, today).text;
  const spoken = [titleOf(defect), ...about, ...chipWordsOf(defect), due, detail];

  return (
    <Card
      onPress={() => onOpen(defect.id)}
      label={spoken.filter(Boolean).join(", ")}
      style={[styles.card, style]}
    >
      <Row top gap="md">
        <Photo photo={defect.photos[0]} size={72} />
        <Stack gap="xs" style={styles.words}>
          <Text variant="caption" tone="muted">
            {about.filter(Boolean).join(" · ")}
          </Text>
          <Text variant="strong" numberOfLines={2}>
            {titleOf(defect)}
          </Text>
          {defect.locationNote && !isNamedByNote(defect) ? (
            <Text variant="small" tone="muted" numberOfLines={1}>
              {defect.locationNote}
            </Text>
          ) : null}
          <DefectChips defect={defect} />
        </Stack>
      </Row>
      <TargetLine defect={defect} />
      {detail ? (
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      ) : null}
    </Card>
  );
}

export default memo(DefectCard);

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.sm },
  words: { flex: 1 },
});
