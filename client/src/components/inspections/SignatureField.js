// A box to sign in. After each stroke its value is `{ picture, strokes }`; the picture is a PNG data URL.

import { useState } from "react";
import { Dimensions, StyleSheet, View } from "react-native";
import { colors, radius, spacing } from "../../services/styles/tokens";
import { Button, Field, Row, Text } from "../shared";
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
  // Each attempt is a new pad.
  const [attempt, setAttempt] = useState(0);

  function clear() {
    onChange(null);
    setAttempt(attempt + 1);
  }

  return (
    <Field label="Owner's signature">
      <View style={styles.box}>
        <SignaturePad key={attempt} size={size} onChange={onChange} onDrawing={onDrawing} />
      </View>
      {/* The error shares this row, so that its going does not move the pad between strokes. */}
      <Row>
        <Button compact variant="text" title="Clear signature" disabled={!value} onPress={clear} />
        {error ? (
          <Text role="alert" variant="caption" tone="danger" style={styles.error}>
            {error}
          </Text>
        ) : null}
      </Row>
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
  error: { flex: 1 },
});
