// Entries down a rail, oldest first. A long list starts at its latest.

import { plural, t } from "handover-rules/language";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, spacing, tones } from "../../services/styles/tokens";
import PhotoStrip from "../photos/PhotoStrip";
import { Button, Icon, InEnglish, Row, Stack, Text } from "../shared";

const DOT = 28;
const SHOWN_AT_FIRST = 40;

function Entry({ icon, tone, title, byline, earlier, note, english, photos = [], last }) {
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
          <Text selectable variant="small" style={styles.note}>
            {note}
          </Text>
        ) : null}
        <InEnglish english={english} shown={note} />
        {photos.length > 0 && <PhotoStrip photos={photos} label={t("Comment photo")} size={72} />}
      </Stack>
    </Row>
  );
}

export default function Timeline({ label, entries }) {
  const [whole, setWhole] = useState(false);
  const shown = whole ? entries : entries.slice(-SHOWN_AT_FIRST);
  const folded = entries.length - shown.length;
  return (
    <>
      {folded > 0 && (
        <Button
          compact
          variant="text"
          title={plural(folded, "Show {count} earlier entry", "Show {count} earlier entries")}
          onPress={() => setWhole(true)}
        />
      )}
      <View role="list" aria-label={label}>
        {shown.map(({ id, ...entry }, index) => (
          <Entry key={id} {...entry} last={index === shown.length - 1} />
        ))}
      </View>
    </>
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
