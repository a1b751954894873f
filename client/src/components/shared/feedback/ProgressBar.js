// How far along something is, from 0 to 1.

import { StyleSheet, View } from "react-native";
import { ProgressBar as PaperProgressBar } from "react-native-paper";
import { radius, tones } from "../../../services/styles/tokens";

export default function ProgressBar({ value, label, tone = "primary", style }) {
  const progress = Math.min(Math.max(value || 0, 0), 1);
  // In a browser Paper's bar takes its parent's whole height, and does not state its value.
  return (
    <View>
      <PaperProgressBar
        progress={progress}
        color={tones[tone].solid}
        aria-label={label}
        aria-busy={false}
        aria-valuenow={Math.round(progress * 100)}
        style={[styles.track, style]}
        fillStyle={styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.pill },
  fill: { borderRadius: radius.pill },
});
