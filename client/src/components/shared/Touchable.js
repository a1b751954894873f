// Anything that can be tapped. It dims under the finger or the pointer.

import { Pressable, StyleSheet } from "react-native";

export default function Touchable({ style, ...props }) {
  return (
    <Pressable
      role="button"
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
