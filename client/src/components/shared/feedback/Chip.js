// A small coloured pill that states a fact.

import { StyleSheet, View } from "react-native";
import { sheetOf } from "../../../services/styles/sheetOf";
import { radius, spacing, tones } from "../../../services/styles/tokens";
import Icon from "../layout/Icon";
import Text from "../layout/Text";

const GROUNDS = sheetOf(tones, ({ soft }) => ({ backgroundColor: soft }));

export default function Chip({ label, tone = "neutral", icon, style }) {
  return (
    <View style={[styles.chip, GROUNDS[tone], style]}>
      {icon ? <Icon name={icon} size={12} color={tones[tone].text} /> : null}
      <Text variant="caption" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: spacing.xs,
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
