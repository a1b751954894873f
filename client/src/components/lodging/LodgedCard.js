// What became of the defect that was just submitted, as the outbox takes it to the server.

import { formatDay } from "handover-rules/dates";
import { t, term } from "handover-rules/language";
import { placeOf } from "handover-rules/unitRefs";
import { StyleSheet } from "react-native";
import useDefect from "../../hooks/useDefect";
import PendingBadge from "../outbox/PendingBadge";
import RefusalNotice from "../outbox/RefusalNotice";
import Photo from "../photos/Photo";
import DueLabel from "../caseParts/DueLabel";
import { Card, Row, Stack, Text } from "../shared";

export default function LodgedCard({ id }) {
  const { defect } = useDefect(id);
  if (!defect) return null;
  return (
    <Card>
      <Text variant="title" aria-live="polite">
        {defect.caseNumber
          ? t("Lodged as case {number}", { number: defect.caseNumber })
          : t("Saved on this device")}
      </Text>
      <Row top gap="md">
        <Photo photo={defect.photos[0]} size={72} label={t("First photo")} />
        <Stack gap="xs" style={styles.words}>
          <Text variant="strong" preview={defect.catalogueItemId ? undefined : 2}>
            {defect.catalogueItemId ? term(defect.item) : defect.locationNote}
          </Text>
          <Text variant="small" tone="muted">
            {term(defect.room) ?? placeOf(defect)}
          </Text>
          <Text variant="small">
            {defect.targetDate
              ? t("Target {date}", { date: formatDay(defect.targetDate) })
              : t("Target set once it is sent")}
          </Text>
          <Row wrap style={styles.status}>
            <PendingBadge row={defect} />
            {defect.targetDate ? <DueLabel defect={defect} /> : null}
          </Row>
        </Stack>
      </Row>
      <RefusalNotice id={defect.id} />
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  // As tall as the badge, so that the buttons below stay put when the countdown takes its place.
  status: { minHeight: 24 },
});
