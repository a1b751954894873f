// A defect's status. One that closed without a repair says how, and gets no tick.

import { STATUS_LABELS, UNREPAIRED_LABELS } from "handover-rules/defectTerms";
import { StyleSheet } from "react-native";
import { t } from "handover-rules/language";
import { colors } from "../../services/styles/tokens";
import { Chip } from "../shared";

export const STATUS_TONES = {
  lodged: "neutral",
  assigned: "primary",
  inProgress: "warning",
  done: "accent",
  closed: "success",
  rejected: "danger",
};

export default function StatusChip({ status, closedHow }) {
  const unrepaired = UNREPAIRED_LABELS[closedHow];
  if (unrepaired) return <Chip label={t(unrepaired)} icon="minus-circle" />;

  // Emerald is close to Assigned's teal, so Closed differs in shape too.
  const closed = status === "closed" && { icon: "check", style: styles.outlined };
  return <Chip label={t(STATUS_LABELS[status])} tone={STATUS_TONES[status]} {...closed} />;
}

const styles = StyleSheet.create({
  outlined: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.success[600],
    paddingVertical: 3,
  },
});
