// A large figure over a small label, under a coloured edge. Tiles share a wrapping Row.

import { StyleSheet, View } from "react-native";
import { useFontScale } from "../../../services/styles/textSize";
import { spacing, tones } from "../../../services/styles/tokens";
import Card from "./Card";
import Text from "./Text";

export default function Tile({ label, value, detail, tone = "primary", onPress, style }) {
  const flexBasis = 140 * useFontScale();
  const figure = typeof value === "number" ? value.toLocaleString("en-SG") : value;
  return (
    <Card
      onPress={onPress}
      label={[`${label}: ${figure}`, detail].filter(Boolean).join(", ")}
      style={[styles.tile, { flexBasis, borderTopColor: tones[tone].solid }, style]}
    >
      <View style={styles.labelFirst}>
        <Text variant="label" tone="muted">
          {label}
        </Text>
        <Text variant="figure" tone={tone === "danger" ? tone : "plain"}>
          {figure}
        </Text>
      </View>
      {detail ? (
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1, alignSelf: "stretch", gap: spacing.xs, borderTopWidth: 4 },
  // The label is read before the figure, as in the spoken name, and drawn under it.
  labelFirst: { flexDirection: "column-reverse", gap: spacing.xs },
});
