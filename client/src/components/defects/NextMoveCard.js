// Where a case stands: how far it has come, who has the next move, or how it closed.

import { formatDay, formatInstant } from "handover-rules/dates";
import { CANT_DO_LABELS, CLOSED_HOW_LABELS, UNREPAIRED_LABELS } from "handover-rules/defectTerms";
import { OPEN, UNDER_REPAIR } from "handover-rules/statusFlow";
import { StyleSheet, View } from "react-native";
import useToday from "../../hooks/useToday";
import { colors, radius, tones } from "../../services/styles/tokens";
import { Card, Fact, Row, Stack, Text } from "../shared";
import { STATUS_TONES } from "../caseParts/StatusChip";
import { waitedOf, waitingForOf } from "../caseParts/caseWords";

const STAGES = [...OPEN, "closed"];

const NEXT_MOVES = {
  lodged: "No contractor is assigned yet.",
  assigned: "The repair has not started yet.",
  inProgress: "The repair has started.",
  done: "The repair is marked done, and needs checking.",
};

function nextMoveOf({ status, unsent, refused, blockedReason, questions, disputedAt }) {
  if (unsent) return refused ? "Correct it to send it again." : "It is sent when you are online.";
  if (questions) return "A question has not been answered yet.";
  if (disputedAt) return "The closure is disputed.";
  if (!blockedReason) return NEXT_MOVES[status];
  return `The contractor is held up: ${CANT_DO_LABELS[blockedReason].toLowerCase()}.`;
}

function headlineOf(defect, role) {
  if (defect.unsent) return "Saved on this device";
  return waitingForOf(defect, role) || CLOSED_HOW_LABELS[defect.closedHow];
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
  return Object.entries({
    Waiting: waited && waited[0].toUpperCase() + waited.slice(1),
    Contractor: status !== "lodged" && contractorName,
    Worker: status !== "lodged" && workerName !== contractorName && workerName,
    Visit: underRepair && (visitAt ? formatInstant(visitAt, timezone) : "Not set yet"),
    "Lodged on": lodgedAt && formatInstant(lodgedAt, timezone, "D MMM YYYY"),
    "Target was": status === "closed" && targetDate && formatDay(targetDate),
  }).filter(([, value]) => value);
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
