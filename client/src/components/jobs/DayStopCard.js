// One unit in a contractor's day. Where the next move is theirs, they can offer times from here.

import { formatInstant } from "handover-rules/dates";
import { plural, t, term } from "handover-rules/language";
import { hasKeyAtOffice } from "handover-rules/unitAccess";
import { placeOf } from "handover-rules/unitRefs";
import { StyleSheet } from "react-native";
import { useNow } from "../../hooks/useToday";
import { spacing } from "../../services/styles/tokens";
import { joinDetails } from "../../utils/words";
import DueLabel from "../caseParts/DueLabel";
import { Button, Card, Row, Text, Touchable } from "../shared";
import AccessChips from "../visits/AccessChips";
import { arrangementOf } from "../visits/arrangements";

export default function DayStopCard({ stop: { jobs, visitAt, dueOn }, showSite, onOpen, onOffer }) {
  const arrangement = arrangementOf(jobs, useNow());
  const { lead, times, wanted } = arrangement;
  const first = jobs.find((job) => visitAt && job.visitAt === visitAt) ?? jobs[0];
  const rooms = [...new Set(jobs.map(({ room }) => term(room)).filter(Boolean))].join(", ");
  const needsTimes = Boolean(wanted) || !(visitAt || hasKeyAtOffice(first) || times.length > 0);
  return (
    <Card flush>
      <Touchable onPress={() => onOpen(first)} style={styles.words}>
        <Row wrap between>
          <Text variant="strong">{placeOf(first)}</Text>
          {visitAt ? (
            <Text variant="strong" tone="primary">
              {formatInstant(visitAt, first.timezone, "h:mm a")}
            </Text>
          ) : null}
        </Row>
        <Text variant="small" tone="muted" preview={2}>
          {joinDetails(
            showSite && first.developmentName,
            plural(jobs.length, "{count} job", "{count} jobs"),
            rooms,
          )}
        </Text>
        <Row wrap>
          <DueLabel defect={jobs.find(({ targetDate }) => targetDate === dueOn)} />
          <AccessChips job={lead} />
        </Row>
      </Touchable>
      {needsTimes && (
        <Button
          compact
          variant="grey"
          icon="calendar"
          title={t("Offer times")}
          label={t("Offer times for {place}", { place: placeOf(first) })}
          onPress={() => onOffer(arrangement)}
          style={styles.offer}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { padding: spacing.md, gap: spacing.xs },
  offer: { alignSelf: "flex-start", marginHorizontal: spacing.md, marginBottom: spacing.md },
});
