// Where a case stands: how far it has come, who has the next move, or how it closed.

import { formatDay, formatInstant } from "handover-rules/dates";
import { CLOSED_HOW_LABELS, UNREPAIRED_LABELS } from "handover-rules/defectTerms";
import { msg, t } from "handover-rules/language";
import { OPEN, UNDER_REPAIR } from "handover-rules/statusFlow";
import { StyleSheet, View } from "react-native";
import useToday from "../../hooks/useToday";
import { colors, radius, tones } from "../../services/styles/tokens";
import { Card, Fact, Row, Stack, Text } from "../shared";
import { STATUS_TONES } from "../caseParts/StatusChip";
import { waitedOf, waitingForOf } from "../caseParts/caseWords";

const STAGES = [...OPEN, "closed"];

const NEXT_MOVES = {
  lodged: msg("No contractor is assigned yet."),
  assigned: msg("The repair has not started yet."),
  inProgress: msg("The repair has started."),
  done: msg("The repair is marked done, and needs checking."),
};

const HELD_UP = {
  noAccess: msg("The contractor is held up: no access."),
  wrongTrade: msg("The contractor is held up: wrong trade."),
  waitingForParts: msg("The contractor is held up: waiting for parts."),
  withinTolerance: msg("The contractor is held up: within tolerance."),
  cannotFind: msg("The contractor is held up: cannot find it."),
};

function nextMoveOf({ status, unsent, refused, blockedReason, questions, disputedAt }) {
  if (unsent)
    return refused ? t("Correct it to send it again.") : t("It is sent when you are online.");
  if (questions) return t("A question has not been answered yet.");
  if (disputedAt) return t("The closure is disputed.");
  return blockedReason ? t(HELD_UP[blockedReason]) : t(NEXT_MOVES[status]);
}

function headlineOf(defect, role) {
  if (defect.unsent) return t("Saved on this device");
  return waitingForOf(defect, role) || t(CLOSED_HOW_LABELS[defect.closedHow]);
}

/** It repeats the status chip for the eye alone. */
function StageBar({ status }) {
  const reached = { backgroundColor: tones[STATUS_TONES[status]].solid };
  return (
    <Row aria-hidden gap="xs">
      {STAGES.map((stage, index) => (
        <View key={stage} style={[styles.stage, index <= STAGES.indexOf(status) && reached]} />
      ))}
    </Row>
  );
}

function factsOf(defect, today) {
  const { status, contractorName, workerName, visitAt, lodgedAt, targetDate, timezone } = defect;
  const underRepair = UNDER_REPAIR.includes(status);
  const waited = waitedOf(defect, today);
  return [
    [t("Waiting"), waited && waited[0].toUpperCase() + waited.slice(1)],
    [t("Contractor"), status !== "lodged" && contractorName],
    [t("Worker"), status !== "lodged" && workerName !== contractorName && workerName],
    [t("Visit"), underRepair && (visitAt ? formatInstant(visitAt, timezone) : t("Not set yet"))],
    [t("Lodged on"), lodgedAt && formatInstant(lodgedAt, timezone, "D MMM YYYY")],
    [t("Target was"), status === "closed" && targetDate && formatDay(targetDate)],
  ].filter(([, value]) => value);
}

export default function NextMoveCard({ defect, role, children }) {
  const today = useToday(defect.timezone);
  const nextMove = nextMoveOf(defect);
  const facts = factsOf(defect, today);
  // A full bar would say that it was repaired.
  const hasStages = !defect.unsent && !defect.disputedAt && !UNREPAIRED_LABELS[defect.closedHow];
  return (
    <Card>
      <Stack gap="xs" aria-live="polite">
        <Text variant="heading">{headlineOf(defect, role)}</Text>
        {nextMove ? (
          <Text variant="small" tone="muted">
            {nextMove}
          </Text>
        ) : null}
      </Stack>
      {hasStages && <StageBar status={defect.status} />}
      {facts.length > 0 && (
        <Row wrap top gap="md">
          {facts.map(([label, value]) => (
            <Fact key={label} label={label} style={styles.fact}>
              {value}
            </Fact>
          ))}
        </Row>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, height: 6, borderRadius: radius.pill, backgroundColor: colors.slate[200] },
  fact: { flexGrow: 1, flexBasis: "45%" },
});
