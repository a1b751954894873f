// How far along something is, from 0 to 1.

import { StyleSheet, View } from "react-native";
import { colors, radius, tones } from "../../../services/styles/tokens";

export default function ProgressBar({ value, label, tone = "primary", style }) {
  const percent = Math.round(Math.min(Math.max(value || 0, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: tones[tone].solid }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.pill, backgroundColor: colors.slate[200] },
  fill: { height: "100%", borderRadius: radius.pill },
});
