// A row in a menu or a plain list.

import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../../services/styles/tokens";
import Icon from "../layout/Icon";
import IconTile from "../layout/IconTile";
import Text from "../layout/Text";
import Touchable from "../form/Touchable";

export default function ListRow({
  title,
  underTitle,
  detail,
  icon,
  left,
  right,
  onPress,
  label,
  chevron = Boolean(onPress),
  style,
  ...props
}) {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      {...(onPress && { onPress, "aria-label": label })}
      style={[styles.row, style]}
      {...props}
    >
      {icon ? <IconTile icon={icon} /> : null}
      {left}
      <View style={styles.words}>
        <Text>{title}</Text>
        {underTitle}
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {right}
      {chevron && <Icon name="chevron-right" color={colors.slate[500]} />}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.card,
  },
  words: { flex: 1 },
});
