// One defect in an owner's or a staff list.

import { CLOSED_HOW_LABELS } from "handover-rules/defectTerms";
import { placeOf } from "handover-rules/unitRefs";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../services/styles/tokens";
import { areaOf, isNamedByNote, titleOf } from "../jobs/jobWords";
import Photo from "../photos/Photo";
import { Card, Row, Stack, Text } from "../shared";
import { caseNameOf } from "./caseWords";
import DefectChips from "./DefectChips";
import TargetLine from "./TargetLine";

/**
 * @param {boolean} [props.showPlace] for a list that spans units
 * @param {string} [props.detail] one more line, such as who the case waits on
 */
function DefectCard({ defect, onOpen, showPlace, detail, style }) {
  const about = [caseNameOf(defect), showPlace && placeOf(defect), defect.room && areaOf(defect)];

  return (
    <Card onPress={() => onOpen(defect.id)} style={[styles.card, style]}>
      <Row top gap="md">
        <View aria-hidden>
          <Photo photo={defect.photos[0]} size={72} />
        </View>
        <Stack gap="xs" style={styles.words}>
          <Text variant="strong" numberOfLines={2}>
            {titleOf(defect)}
          </Text>
          <Text variant="caption" tone="muted">
            {about.filter(Boolean).join(" · ")}
          </Text>
          {defect.locationNote && !isNamedByNote(defect) ? (
            <Text variant="small" tone="muted" numberOfLines={1}>
              {defect.locationNote}
            </Text>
          ) : null}
          <DefectChips defect={defect} />
        </Stack>
      </Row>
      <TargetLine defect={defect} closedHow={CLOSED_HOW_LABELS[defect.closedHow]} />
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
