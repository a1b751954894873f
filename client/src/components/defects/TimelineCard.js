// A case's audit trail, oldest first, and then whatever this device has yet to send.

import { StyleSheet, View } from "react-native";
import useOutboxState from "../../hooks/useOutboxState";
import { colors, radius, spacing, tones } from "../../services/styles/tokens";
import { Card, Icon, Row, Stack, Text } from "../shared";
import { bylineOf, lookOf } from "./timelineWords";

const DOT = 28;

function Entry({ icon, tone, title, byline, earlier, note, last }) {
  return (
    <Row gap="md" role="listitem" style={styles.entry}>
      <View style={styles.rail}>
        <View style={[styles.dot, { backgroundColor: tones[tone].solid }]}>
          <Icon name={icon} size={14} color={colors.white} />
        </View>
        {!last && <View style={styles.line} />}
      </View>
      <Stack gap="xs" style={[styles.words, !last && styles.spaced]}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" tone="muted">
          {byline}
        </Text>
        {earlier ? <Text variant="small">{earlier}</Text> : null}
        {note ? (
          <Text variant="small" style={styles.note}>
            {note}
          </Text>
        ) : null}
      </Stack>
    </Row>
  );
}

export default function TimelineCard({ defect: { id, timeline, timezone } }) {
  const queue = useOutboxState(({ queues }) => queues.get(id)) ?? [];
  const recorded = timeline.map((entry) => ({
    ...lookOf(entry, timezone),
    id: entry.id,
    note: entry.note,
    byline: bylineOf(entry, timezone),
  }));
  const unsent = queue
    .filter((entry) => !entry.refusal)
    .map(({ id: entryId, action, fields, shown }) => ({
      ...lookOf({ action, detail: { ...fields, ...shown } }, timezone),
      id: entryId,
      icon: "upload-cloud",
      tone: "warning",
      note: fields.note,
      byline: "You · waiting to be sent",
    }));
  const entries = [...recorded, ...unsent];
  if (entries.length === 0) return null;

  return (
    <Card title="Timeline">
      <View role="list" aria-label="Timeline">
        {entries.map(({ id: key, ...entry }, index) => (
          <Entry key={key} {...entry} last={index === entries.length - 1} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { alignItems: "stretch" },
  rail: { alignItems: "center" },
  dot: {
    width: DOT,
    height: DOT,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  words: { flex: 1, paddingTop: spacing.xs },
  spaced: { paddingBottom: spacing.lg },
  note: {
    padding: spacing.sm,
    overflow: "hidden",
    borderRadius: radius.sm,
    backgroundColor: colors.page,
  },
});
