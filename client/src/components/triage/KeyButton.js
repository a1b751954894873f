// A command's button, with its key over its end where keys are shown.

import { StyleSheet, View } from "react-native";
import { useFontScale } from "../../services/styles/textSize";
import { spacing } from "../../services/styles/tokens";
import { Button } from "../shared";
import KeyCap from "./KeyCap";

const KEY_WIDTH = 22;

export default function KeyButton({ command: { key, title, run }, showsKeys, variant, style }) {
  const room = { paddingRight: KEY_WIDTH * useFontScale() + spacing.lg };
  return (
    <View style={[styles.frame, style]}>
      <Button
        compact
        variant={variant}
        title={title}
        disabled={!run}
        onPress={run}
        style={showsKeys && room}
      />
      {showsKeys && (
        <View style={styles.key}>
          <KeyCap name={key} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: "100%" },
  // It is outside the button, whose spoken name must hold all the text within it.
  key: {
    position: "absolute",
    top: 0,
    right: spacing.sm,
    bottom: 0,
    justifyContent: "center",
    pointerEvents: "none",
  },
});
