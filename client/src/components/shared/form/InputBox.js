// A text input in its box, with room for an icon before it and a button after it.

import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { scalable } from "../../../services/styles/textSize";
import { colors, spacing, typeScale } from "../../../services/styles/tokens";
import { boxStyle } from "./Field";

export default function InputBox({ before, after, error, style, ...props }) {
  const [focused, setFocused] = useState(false);
  // iOS brings a field above the keyboard only if the field does not scroll, so a note grows.
  const scrolls = !props.multiline || Boolean(props.numberOfLines);
  return (
    <View style={[boxStyle({ error, focused }), after && styles.withButton, style]}>
      {before}
      <TextInput
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.slate[500]}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        scrollEnabled={scrolls}
        style={[styles.input, props.multiline && styles.multiline, scrolls && styles.bounded]}
        {...props}
      />
      {after}
    </View>
  );
}

const styles = StyleSheet.create({
  withButton: { paddingRight: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: typeScale.body.fontFamily,
    ...scalable({ fontSize: typeScale.body.fontSize }),
    color: colors.text,
    // The box shows the focus, so the browser's own ring is not drawn inside it.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: "top" },
  bounded: { maxHeight: 280 },
});
