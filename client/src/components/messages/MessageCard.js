// One message, marked while it is unread.

import { formatAge } from "handover-rules/dates";
import { StyleSheet, View } from "react-native";
import { t } from "handover-rules/language";
import { radius, spacing, tones } from "../../services/styles/tokens";
import { Card, Chip, Icon, Row, Stack, Text } from "../shared";

const LOOKS = {
  lodged: ["plus-circle", "primary"],
  assigned: ["tool", "primary"],
  visit: ["calendar", "primary"],
  visitOff: ["calendar", "warning"],
  visitOnHoliday: ["calendar", "warning"],
  target: ["flag", "primary"],
  done: ["check-circle", "accent"],
  comment: ["message-circle", "primary"],
  answer: ["message-circle", "primary"],
  question: ["help-circle", "accent"],
  dispute: ["alert-circle", "danger"],
  upheld: ["lock", "neutral"],
  closed: ["archive", "neutral"],
  accepted: ["check", "success"],
  chase: ["bell", "warning"],
  reminder: ["bell", "warning"],
  targetNear: ["flag", "warning"],
  monthNear: ["calendar", "warning"],
  noticeNear: ["file-text", "danger"],
  notice: ["file-text", "primary"],
  liability: ["shield", "warning"],
  digest: ["clock", "warning"],
  cantDo: ["slash", "danger"],
  returned: ["rotate-ccw", "danger"],
  unnamed: ["user-plus", "warning"],
  workmate: ["users", "neutral"],
  reopened: ["rotate-ccw", "warning"],
};

export default function MessageCard({ message: { kind, text, at, readAt }, onPress }) {
  const [icon, tone] = LOOKS[kind] ?? ["info", "neutral"];
  const age = formatAge(Math.min(Date.parse(at), new Date().getTime()));
  return (
    <Card onPress={onPress}>
      <Row top gap="md">
        <View style={[styles.icon, { backgroundColor: tones[tone].soft }]}>
          <Icon name={icon} size={18} color={tones[tone].text} />
        </View>
        <Stack gap="xs" style={styles.words}>
          <Text variant={readAt ? "body" : "strong"}>{text}</Text>
          <Row between wrap>
            <Text variant="small" tone="muted">
              {age}
            </Text>
            {!readAt && <Chip label={t("New")} tone="primary" />}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  icon: { padding: spacing.sm, borderRadius: radius.pill },
  words: { flex: 1 },
});
