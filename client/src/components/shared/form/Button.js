// The app's button. Its title wraps, and a disabled one can say why.

import { StyleSheet } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { t } from "handover-rules/language";
import { colors, radius, spacing, TOUCH } from "../../../services/styles/tokens";
import Icon from "../layout/Icon";
import Stack from "../layout/Stack";
import Text from "../layout/Text";
import Touchable from "./Touchable";

const LOOKS = {
  primary: { backgroundColor: colors.primary[700], color: colors.white },
  grey: { backgroundColor: colors.slate[200], color: colors.slate[800] },
  onDark: { backgroundColor: colors.slate[700], color: colors.white },
  text: { color: colors.primary[700] },
  danger: { backgroundColor: colors.danger[700], color: colors.white },
};

function lookOf(variant, disabled) {
  const look = LOOKS[variant];
  if (!disabled) return look;
  return { backgroundColor: look.backgroundColor && colors.slate[200], color: colors.slate[500] };
}

export default function Button({
  title,
  onPress,
  variant = "primary",
  icon,
  loading = false,
  disabled,
  disabledReason,
  compact,
  label = title,
  style,
  "aria-expanded": expanded,
}) {
  const unavailable = Boolean(disabled || disabledReason);
  const { backgroundColor, color } = lookOf(variant, unavailable);
  const button = (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      aria-expanded={expanded}
      disabled={unavailable || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        { backgroundColor },
        !disabledReason && style,
      ]}
    >
      {loading && <ActivityIndicator aria-label={t("Working")} size={18} color={color} />}
      {icon && !loading ? <Icon name={icon} size={18} color={color} /> : null}
      <Text variant={compact ? "label" : "strong"} center style={[styles.title, { color }]}>
        {title}
      </Text>
    </Touchable>
  );
  if (!disabledReason) return button;

  return (
    <Stack gap="xs" style={[styles.explained, style]}>
      {button}
      <Text variant="small" tone="muted" center>
        {disabledReason}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    maxWidth: "100%",
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  compact: { minHeight: TOUCH, paddingHorizontal: spacing.md },
  title: { flexShrink: 1, minWidth: 0 },
  explained: { maxWidth: "100%" },
});
