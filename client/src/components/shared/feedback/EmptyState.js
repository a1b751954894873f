// What stands in for missing content: a pale icon, a title, one hint and the next step.

import { StyleSheet } from "react-native";
import { colors, spacing, widths } from "../../../services/styles/tokens";
import Button from "../form/Button";
import IconTile from "../layout/IconTile";
import Stack from "../layout/Stack";
import Text from "../layout/Text";

export default function EmptyState({ icon = "inbox", title, hint, action }) {
  return (
    <Stack gap="sm" style={styles.empty}>
      <IconTile
        round
        icon={icon}
        size={72}
        color={colors.slate[500]}
        ground={colors.slate[200]}
        style={styles.icon}
      />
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
  icon: { marginBottom: spacing.sm },
  action: { marginTop: spacing.sm },
});
