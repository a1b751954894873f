// Why staff closed a case, the case that it repeats, and how a dispute of it stands.

import { useNavigation } from "@react-navigation/native";
import { msg, t } from "handover-rules/language";
import { mayAct } from "handover-rules/statusFlow";
import useOutboxState from "../../hooks/useOutboxState";
import { Button, Card, Fact, Row, Text } from "../shared";

/** For each way in which staff close a case. */
const HEADINGS = {
  notADefect: msg("Not a defect, so not repaired"),
  duplicate: msg("Already lodged as another case"),
  fixed: msg("Staff found it fixed"),
  staff: msg("Staff closed this case"),
};

const STANDING = {
  owner: msg("Your managing agent will reopen the case, or say why it stays closed."),
  staff: "Reopen the case, or uphold the closure with a reason.",
};

export const wasClosedByStaff = ({ closedHow }) => closedHow in HEADINGS;

/** The latest words of each kind since the case last closed, this device's unsent ones included. */
function useWordsSinceClosing({ id, timeline, comments = [] }) {
  const queue = useOutboxState(({ queues }) => queues.get(id)) ?? [];
  const closing = timeline.findLast(
    (each) => each.toStatus === "closed" && each.fromStatus !== "closed",
  );
  const said = [
    ...(closing ? [{ kind: "close", text: closing.note }] : []),
    ...comments.filter(({ at }) => closing && at >= closing.at),
    ...queue
      .filter(({ refusal }) => !refusal)
      .map(({ action, fields }) => ({ kind: action, text: fields.note, mine: true })),
  ];
  return (kind) => said.findLast((each) => each.kind === kind);
}

export default function ClosureCard({ defect, role, onDispute }) {
  const navigation = useNavigation();
  const latest = useWordsSinceClosing(defect);
  const wordsOf = (kind) => latest(kind)?.text;
  const { status, closedHow, disputedAt, duplicateOf, duplicateOfNumber } = defect;
  const byStaff = wasClosedByStaff(defect);
  const upheld = !disputedAt && wordsOf("uphold");
  if (status !== "closed" || !(byStaff || disputedAt || upheld)) return null;

  const whose = latest("dispute")?.mine ? t("Your dispute") : t("The owner's dispute");
  const facts = [
    [t("Reason given by staff"), byStaff && wordsOf("close")],
    [whose, (disputedAt || upheld) && wordsOf("dispute")],
    [t("Why it stays closed"), upheld],
  ].filter(([, words]) => words);
  const mayDispute = byStaff && !disputedAt && mayAct("dispute", role, defect);

  return (
    <Card title={t(HEADINGS[closedHow]) ?? t("The repair was reported to have failed")}>
      {facts.map(([label, words]) => (
        <Fact key={label} label={label}>
          {words}
        </Fact>
      ))}
      {disputedAt ? (
        <Text variant="small" tone="muted">
          {t(STANDING[role])}
        </Text>
      ) : null}
      {duplicateOf || mayDispute ? (
        <Row wrap>
          {duplicateOf ? (
            <Button
              compact
              title={
                duplicateOfNumber
                  ? t("Open case {number}", { number: duplicateOfNumber })
                  : t("Open the other case")
              }
              onPress={() => navigation.push("Case", { id: duplicateOf })}
            />
          ) : null}
          {mayDispute && (
            <Button
              compact
              variant="grey"
              title={upheld ? t("Dispute again") : t("Dispute this")}
              onPress={onDispute}
            />
          )}
        </Row>
      ) : null}
    </Card>
  );
}
