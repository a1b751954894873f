// The key that does what the words beside it say. A screen reader has the control's own name.

import { StyleSheet } from "react-native";
import { colors, spacing } from "../../services/styles/tokens";
import { Text } from "../shared";

export default function KeyCap({ name }) {
  return (
    <Text aria-hidden variant="caption" center style={styles.cap}>
      {name.toUpperCase()}
    </Text>
  );
}

const styles = StyleSheet.create({
  cap: {
    minWidth: 22,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderWidth: 1,
    borderBottomWidth: 2,
    borderColor: colors.slate[400],
    borderRadius: 6,
    backgroundColor: colors.white,
  },
});
