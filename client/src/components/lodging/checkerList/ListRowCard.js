// One row of a previewed list: what it will be lodged as, and whatever should be checked first.

import { SOMETHING_ELSE } from "handover-rules/defectTerms";
import { StyleSheet, View } from "react-native";
import { plural, t, term } from "handover-rules/language";
import { spacing } from "../../../services/styles/tokens";
import { joinDetails } from "../../../utils/words";
import { stickerMark, NO_PHOTO_MARK } from "../../caseParts/stickerMarks";
import Photo from "../../photos/Photo";
import { Card, Checkbox, Chip, Icon, InEnglish, Row, Stack, Text, Touchable } from "../../shared";

export const rowNameOf = ({ sheet, line }) =>
  joinDetails(sheet, t("Row {number}", { number: line }));

function twinLabelOf([{ caseNumber }, ...others]) {
  if (others.length > 0) return t("Like {count} open cases", { count: others.length + 1 });
  return caseNumber
    ? t("Like open case {number}", { number: caseNumber })
    : t("Like an unsent defect");
}

const marksOf = (row) =>
  [
    stickerMark(row),
    row.skipped && { label: t("Left out"), icon: "slash" },
    row.twins.length > 0 && { label: twinLabelOf(row.twins), tone: "warning", icon: "copy" },
    !row.isSure &&
      !row.skipped && { label: t("Unsure of the match"), tone: "warning", icon: "help-circle" },
    row.photos.length === 0 && { ...NO_PHOTO_MARK, label: t(NO_PHOTO_MARK.label) },
    row.photos.length > 1 && {
      label: plural(row.photos.length, "{count} photo", "{count} photos"),
      icon: "image",
    },
  ].filter(Boolean);

export default function ListRowCard({ row, disabled, onOpen, onSkip }) {
  const trouble = !row.skipped && (row.problem ?? row.photoProblem);
  return (
    <Card style={styles.card}>
      <Checkbox
        hideLabel
        label={t("Lodge {row}", { row: rowNameOf(row) })}
        checked={!row.skipped}
        disabled={disabled}
        onChange={(checked) => onSkip(row.id, !checked)}
      />
      <Touchable disabled={disabled} onPress={() => onOpen(row.id)} style={styles.opener}>
        <Stack gap="xs" style={styles.words}>
          <Row top gap="md">
            {row.photos.length > 0 && (
              <View aria-hidden>
                <Photo photo={row.photos[0]} size={64} />
              </View>
            )}
            <View style={styles.words}>
              <Text variant="caption" tone="primary">
                {joinDetails(term(row.room), row.category !== SOMETHING_ELSE && term(row.category))}
              </Text>
              <Text variant="strong">{term(row.item)}</Text>
              <InEnglish terms={[row.room, row.item]} />
              <Text variant="small" tone="muted" preview={2}>
                {row.locationNote}
              </Text>
            </View>
          </Row>
          <Row wrap gap="xs">
            {marksOf(row).map((mark) => (
              <Chip key={mark.label} {...mark} />
            ))}
          </Row>
          {trouble ? (
            <Text variant="small" tone={row.problem ? "danger" : "warning"}>
              {trouble}
            </Text>
          ) : null}
        </Stack>
        <Icon name="edit-2" size={16} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: spacing.sm, paddingLeft: 0, gap: 0 },
  opener: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.xs,
  },
  words: { flex: 1 },
});
