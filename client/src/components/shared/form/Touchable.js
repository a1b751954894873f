// Anything that can be tapped. It dims under the finger or the pointer.

import { Pressable, StyleSheet } from "react-native";

const KEYED_ROLES = ["checkbox", "radio", "tab"];

export default function Touchable({ style, ...props }) {
  // In a browser the space bar presses only buttons, but users expect it of every control.
  function pressOnSpace(event) {
    if (event.key !== " " || props.disabled) return;
    event.preventDefault();
    props.onPress();
  }

  return (
    <Pressable
      role="button"
      onKeyDown={KEYED_ROLES.includes(props.role) ? pressOnSpace : undefined}
      style={({ pressed, hovered }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  hovered: { filter: "brightness(0.96)" },
  pressed: { opacity: 0.65 },
});
