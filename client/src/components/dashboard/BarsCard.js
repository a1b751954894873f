// A few figures as bars, each under its name and number. Each opens its cases.

import { StyleSheet, View } from "react-native";
import { colors, radius, spacing, TOUCH } from "../../services/styles/tokens";
import { Card, Row, Text, Touchable } from "../shared";
import useOpenFigure from "./useOpenFigure";

function Bar({ figure: { label, count, text, filters }, most, fill }) {
  const openFigure = useOpenFigure();
  const length = { width: `${(100 * count) / most}%`, backgroundColor: fill };
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={() => openFigure(filters)}
      style={styles.figure}
    >
      <Row between>
        <Text variant="small" style={styles.label}>
          {label}
        </Text>
        <Text variant="strong" tone={count > 0 ? "plain" : "muted"}>
          {text}
        </Text>
      </Row>
      <View style={styles.track}>{count > 0 && <View style={[styles.bar, length]} />}</View>
    </Touchable>
  );
}

export default function BarsCard({ title, fills, figures, note, style }) {
  const most = Math.max(...figures.map(({ count }) => count));
  return (
    <Card title={title} style={style}>
      <View style={styles.bars}>
        {figures.map((figure, index) => (
          <Bar key={figure.label} figure={figure} most={most} fill={fills[index % fills.length]} />
        ))}
      </View>
      {note ? (
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  bars: { marginHorizontal: -spacing.sm, gap: spacing.xs },
  figure: {
    justifyContent: "center",
    gap: spacing.xs,
    minHeight: TOUCH,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.sm,
    backgroundColor: colors.card,
  },
  label: { flex: 1 },
  track: { height: 6, borderRadius: radius.pill, backgroundColor: colors.slate[100] },
  bar: { height: 6, minWidth: 6, borderRadius: radius.pill },
});
