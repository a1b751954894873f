// One case of the queue on a narrow screen. Staff work by unit, so the place leads.

import { placeOf } from "handover-rules/unitRefs";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import useToday from "../../hooks/useToday";
import { colors, radius, shadows, spacing } from "../../services/styles/tokens";
import { caseNameOf } from "../caseParts/caseWords";
import { titleLinesOf, titleOf } from "../caseParts/jobWords";
import Photo from "../photos/Photo";
import DueLabel from "../caseParts/DueLabel";
import { Row, Text, Touchable } from "../shared";
import CaseCheckbox from "./CaseCheckbox";
import CaseChips from "./CaseChips";
import { aboutOf, nextMoveOf } from "./queueWords";

function CaseCard({ defect, selected, onToggle, onOpen }) {
  const nextMove = nextMoveOf(defect, useToday(defect.timezone));
  return (
    <View style={[styles.card, selected && styles.selected]}>
      <CaseCheckbox defect={defect} selected={selected} onToggle={onToggle} />
      <Touchable onPress={() => onOpen(defect.id)} style={styles.body}>
        <Row top>
          <View style={styles.words}>
            <Text variant="label">
              {placeOf(defect)}
              <Text variant="small" tone="muted">{` · ${caseNameOf(defect)}`}</Text>
            </Text>
            <Text variant="strong" preview={titleLinesOf(defect)}>
              {titleOf(defect)}
            </Text>
            <Text variant="small" tone="muted" preview={1}>
              {aboutOf(defect)}
            </Text>
          </View>
          <Photo photo={defect.photos[0]} size={52} />
        </Row>
        <CaseChips defect={defect}>{!defect.unsent && <DueLabel defect={defect} />}</CaseChips>
        {nextMove ? (
          <Text variant="small" tone="muted">
            {nextMove}
          </Text>
        ) : null}
      </Touchable>
    </View>
  );
}

export default memo(CaseCard);

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    borderRadius: radius.lg,
    backgroundColor: colors.card,
    ...shadows.card,
  },
  selected: { backgroundColor: colors.primary[50], boxShadow: `0 0 0 2px ${colors.primary[600]}` },
  body: { flex: 1, gap: spacing.xs, padding: spacing.md, paddingLeft: 0 },
  words: { flex: 1 },
});
