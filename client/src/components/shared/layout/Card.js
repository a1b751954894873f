// A white card, with an optional title. With `onPress` the whole card is a button.

import { StyleSheet, View } from "react-native";
import { colors, radius, shadows, spacing } from "../../../services/styles/tokens";
import Row from "./Row";
import Text from "./Text";
import Touchable from "../form/Touchable";

export default function Card({ title, action, onPress, label, flush, style, children, ...props }) {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      {...(onPress && { onPress, "aria-label": label })}
      style={[styles.card, flush ? styles.flush : styles.padded, style]}
      {...props}
    >
      {title ? (
        <Row between wrap style={flush && styles.flushTitle}>
          <Text variant="heading" style={styles.title}>
            {title}
          </Text>
          {action}
        </Row>
      ) : null}
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radius.lg, ...shadows.card },
  padded: { padding: spacing.lg, gap: spacing.md },
  flush: { overflow: "hidden" },
  flushTitle: { padding: spacing.lg, paddingBottom: spacing.sm },
  title: { flexShrink: 1, minWidth: 0 },
});
