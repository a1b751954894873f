// The frame of a form field: its label above, and its error or hint below.

import { StyleSheet } from "react-native";
import { HelperText } from "react-native-paper";
import { scalable } from "../../../services/styles/textSize";
import { colors, radius, spacing, typeScale } from "../../../services/styles/tokens";
import Stack from "../layout/Stack";
import Text from "../layout/Text";

/** The box that every kind of field draws around its value. */
export const boxStyle = ({ error, focused }) => [
  styles.box,
  error && styles.invalid,
  focused && styles.focused,
];

// Paper would stop this text growing at 150%.
const Help = (props) => (
  <HelperText padding="none" maxFontSizeMultiplier={0} style={styles.help} {...props} />
);

export default function Field({ label, error, hint, style, children }) {
  return (
    <Stack gap="xs" style={style}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Help type="error" role="alert">
          {error}
        </Help>
      ) : null}
      {hint && !error ? <Help type="info">{hint}</Help> : null}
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
  help: { ...scalable(typeScale.small), paddingVertical: 0 },
  focused: { borderColor: colors.primary[600], boxShadow: `0 0 0 1px ${colors.primary[600]}` },
  invalid: { borderColor: colors.danger[600], boxShadow: `0 0 0 1px ${colors.danger[600]}` },
});
