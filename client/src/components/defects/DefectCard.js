// One defect in the owner's list, under its room's heading. A closed one takes less room.

import { formatInstant } from "handover-rules/dates";
import { CLOSED_HOW_LABELS } from "handover-rules/defectTerms";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "handover-rules/language";
import ItemInEnglish from "../caseParts/ItemInEnglish";
import { spacing } from "../../services/styles/tokens";
import { joinDetails } from "../../utils/words";
import { categoryOf, isNamedByNote, titleLinesOf, titleOf } from "../caseParts/jobWords";
import Photo from "../photos/Photo";
import { Card, Row, Stack, Text } from "../shared";
import { caseNameOf } from "../caseParts/caseWords";
import DefectChips from "../caseParts/DefectChips";
import TargetLine from "./TargetLine";

function DefectCard({ defect, onOpen }) {
  const closed = defect.status === "closed";
  const about = [
    caseNameOf(defect),
    closed ? t(CLOSED_HOW_LABELS[defect.closedHow]) : categoryOf(defect),
  ];

  return (
    <Card onPress={() => onOpen(defect.id)} style={styles.card}>
      <Row top gap="md">
        <View aria-hidden>
          <Photo photo={defect.photos[0]} size={closed ? 48 : 72} />
        </View>
        <Stack gap="xs" style={styles.words}>
          <Text variant={closed ? "label" : "strong"} preview={titleLinesOf(defect)}>
            {titleOf(defect)}
          </Text>
          <ItemInEnglish defect={defect} />
          <Text variant="caption" tone="muted">
            {joinDetails(...about)}
          </Text>
          {!closed && defect.locationNote && !isNamedByNote(defect) ? (
            <Text variant="small" tone="muted" preview={1}>
              {defect.locationNote}
            </Text>
          ) : null}
          <DefectChips defect={defect}>
            {closed && defect.closedAt ? (
              <Text variant="caption" tone="muted">
                {formatInstant(defect.closedAt, defect.timezone, "D MMM YYYY")}
              </Text>
            ) : null}
          </DefectChips>
        </Stack>
      </Row>
      {!closed && <TargetLine defect={defect} />}
    </Card>
  );
}

export default memo(DefectCard);

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.sm },
  words: { flex: 1 },
});
