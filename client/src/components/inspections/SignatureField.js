// A box to sign in. Its value is a PNG data URL, given after each stroke.

import { Image } from "expo-image";
import { useState } from "react";
import { Dimensions, StyleSheet, View } from "react-native";
import { colors, radius, spacing } from "../../services/styles/tokens";
import { Button, Field } from "../shared";
import SignaturePad from "./SignaturePad";

const MAX_WIDTH = 520;
const HEIGHT = 180;

// It fits the screen's shorter side and never resizes, so turning the phone cannot crop a stroke.
function padSize() {
  const { width, height } = Dimensions.get("window");
  return {
    width: Math.min(Math.min(width, height) - 2 * spacing.lg - 2, MAX_WIDTH),
    height: HEIGHT,
  };
}

export default function SignatureField({ value, onChange, onDrawing, error }) {
  const [size] = useState(padSize);
  // A signature from before a restart is shown as a picture. Each later attempt is a new pad.
  const [attempt, setAttempt] = useState(value ? 0 : 1);

  function clear() {
    onChange(null);
    setAttempt(attempt + 1);
  }

  return (
    <Field label="Owner's signature" error={error}>
      <View style={styles.box}>
        {attempt === 0 ? (
          <Image
            source={{ uri: value }}
            accessible
            accessibilityLabel="The owner's signature"
            contentFit="contain"
            cachePolicy="none"
            style={size}
          />
        ) : (
          <SignaturePad key={attempt} size={size} onChange={onChange} onDrawing={onDrawing} />
        )}
      </View>
      <Button
        compact
        variant="text"
        title="Clear signature"
        disabled={!value}
        onPress={clear}
        style={styles.clear}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    alignSelf: "flex-start",
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.slate[400],
    borderRadius: radius.md,
    backgroundColor: colors.white,
  },
  clear: { alignSelf: "flex-start" },
});
