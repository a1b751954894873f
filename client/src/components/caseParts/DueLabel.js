// The days that remain to a defect's target, or the day on which it closed.
// It works from the target date, so a cached defect is still right after midnight.

import { formatInstant } from "handover-rules/dates";
import { t } from "handover-rules/language";
import { daysRemaining, daysRemainingLabel, DUE_SOON_DAYS } from "handover-rules/targets";
import { StyleSheet } from "react-native";
import useToday from "../../hooks/useToday";
import { tones } from "../../services/styles/tokens";
import { Icon, Row, Text } from "../shared";

function describeDue({ status, targetDate, closedAt, timezone }, today) {
  if (status === "closed") {
    const text = closedAt
      ? t("Closed {date}", { date: formatInstant(closedAt, timezone, "D MMM YYYY") })
      : t("Closed");
    return { text, tone: "neutral", icon: "archive" };
  }
  const days = daysRemaining(targetDate, today);
  const text = daysRemainingLabel(days);
  if (days < 0) return { text, tone: "danger", icon: "alert-circle" };
  return { text, tone: days <= DUE_SOON_DAYS ? "warning" : "neutral", icon: "clock" };
}

export default function DueLabel({ defect }) {
  const { text, tone, icon } = describeDue(defect, useToday(defect.timezone));
  return (
    <Row gap="xs" style={styles.shrink}>
      <Icon name={icon} size={14} color={tones[tone].text} />
      <Text variant="label" tone={tone} style={styles.shrink}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
