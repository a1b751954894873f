// What stands in for missing content: a pale icon, a title, one hint and the next step.

import { StyleSheet, View } from "react-native";
import { colors, radius, spacing, widths } from "../../../services/styles/tokens";
import Button from "../form/Button";
import Icon from "../layout/Icon";
import Stack from "../layout/Stack";
import Text from "../layout/Text";

export default function EmptyState({ icon = "inbox", title, hint, action }) {
  return (
    <Stack gap="sm" style={styles.empty}>
      <View style={styles.icon}>
        <Icon name={icon} size={32} color={colors.slate[500]} />
      </View>
      <Text variant="heading" center>
        {title}
      </Text>
      {hint ? (
        <Text tone="muted" center>
          {hint}
        </Text>
      ) : null}
      {action ? <Button {...action} style={styles.action} /> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  empty: {
    alignItems: "center",
    alignSelf: "center",
    width: "100%",
    maxWidth: widths.form,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  icon: {
    padding: 20,
    marginBottom: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.slate[200],
  },
  action: { marginTop: spacing.sm },
});
