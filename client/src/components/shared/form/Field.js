// The frame of a form field: its label above, and its error or hint below.

import { StyleSheet } from "react-native";
import { colors, radius, spacing } from "../../../services/styles/tokens";
import Stack from "../layout/Stack";
import Text from "../layout/Text";

/** The box that every kind of field draws around its value. */
export const boxStyle = ({ error, focused }) => [
  styles.box,
  error && styles.invalid,
  focused && styles.focused,
];

export default function Field({ label, error, hint, style, children }) {
  return (
    <Stack gap="xs" style={style}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" variant="small" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.slate[500],
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary[600], boxShadow: `0 0 0 1px ${colors.primary[600]}` },
  invalid: { borderColor: colors.danger[600], boxShadow: `0 0 0 1px ${colors.danger[600]}` },
});
