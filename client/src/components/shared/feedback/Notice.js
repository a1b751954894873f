// A tinted message within a screen.

import { StyleSheet } from "react-native";
import { radius, spacing, tones } from "../../../services/styles/tokens";
import Button from "../form/Button";
import Icon from "../layout/Icon";
import Row from "../layout/Row";
import Stack from "../layout/Stack";
import Text from "../layout/Text";

const ICONS = { success: "check-circle", warning: "alert-triangle", danger: "alert-circle" };

export default function Notice({ tone = "primary", icon, title, action, style, children }) {
  const { wash, soft, text } = tones[tone];
  return (
    <Row
      top
      gap="md"
      role={tone === "danger" ? "alert" : undefined}
      style={[styles.notice, { backgroundColor: wash, borderColor: soft }, style]}
    >
      <Icon name={icon ?? ICONS[tone] ?? "info"} color={text} />
      <Stack gap="xs" style={styles.words}>
        {title ? (
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
        ) : null}
        {children ? (
          <Text variant="small" tone={title ? "plain" : tone}>
            {children}
          </Text>
        ) : null}
        {action ? <Button compact variant="grey" {...action} style={styles.action} /> : null}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderWidth: 1, borderRadius: radius.md },
  words: { flex: 1 },
  action: { alignSelf: "flex-start", marginTop: spacing.xs },
});
