// How far an action on many cases has come, and why each case that could not move did not.

import { countOf } from "handover-rules/wording";
import { SectionList, StyleSheet } from "react-native";
import { colors, spacing } from "../../services/styles/tokens";
import { STAFF_ACTIONS } from "./staffActions";
import {
  Button,
  Dialog,
  Divider,
  ErrorNotice,
  ListRow,
  Notice,
  ProgressBar,
  Text,
} from "../shared";

const CAN_CONTINUE = "Continue to finish it. No case is changed twice.";

function Progress({ run: { plan, moved, refused, phase, error, restored } }) {
  const dealtWith = moved + refused.length;
  if (restored) {
    return (
      <Notice tone="warning" title="This was interrupted">
        {CAN_CONTINUE}{" "}
      </Notice>
    );
  }
  return (
    <>
      <ProgressBar label="Cases dealt with" value={dealtWith / plan.total} />
      <Text aria-live="polite">
        {`${phase === "stopped" ? "Stopped at " : ""}${dealtWith.toLocaleString("en-SG")} of ${countOf(plan.total, "case")}`}
      </Text>
      <ErrorNotice error={error} />
      {phase === "stopped" && (
        <Text variant="small" tone="muted">
          {CAN_CONTINUE}{" "}
        </Text>
      )}
    </>
  );
}

/** Thousands of refusals have only a few reasons between them. The rarest comes first. */
function byReason(refused) {
  const sections = new Map(refused.map(({ error }) => [error, { key: error, data: [] }]));
  refused.forEach((refusal) => sections.get(refusal.error).data.push(refusal));
  return [...sections.values()].sort((a, b) => a.data.length - b.data.length);
}

function Refusals({ refused, onOpenCase }) {
  return (
    <>
      <Text
        variant="strong"
        tone="danger"
      >{`${countOf(refused.length, "case")} could not move`}</Text>
      <SectionList
        sections={byReason(refused)}
        renderSectionHeader={({ section: { key, data } }) => (
          <Text variant="label" style={styles.reason}>
            {data.length > 1 ? `${key} (${countOf(data.length, "case")})` : key}
          </Text>
        )}
        style={styles.list}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: { id, caseNumber } }) => (
          <ListRow
            title={caseNumber ? `Case ${caseNumber}` : "A case"}
            onPress={caseNumber ? () => onOpenCase(id) : undefined}
          />
        )}
      />
    </>
  );
}

export default function BulkRunModal({ bulk, onHide, onOpenCase }) {
  const { run, resume, stop, end } = bulk;
  const { plan, phase, moved, refused } = run;
  const { heading, result } = STAFF_ACTIONS[plan.action];
  const actions = {
    sending: plan.batches.length > 1 && <Button variant="grey" title="Pause" onPress={stop} />,
    stopped: (
      <>
        <Button variant="grey" title="Leave the rest" onPress={end} />
        <Button title="Continue" onPress={resume} />
      </>
    ),
    finished: <Button title="Done" onPress={end} />,
  };

  return (
    <Dialog
      visible
      scroll={false}
      title={heading(countOf(plan.total, "case"))}
      onDismiss={{ sending: stop, stopped: onHide, finished: end }[phase]}
      actions={actions[phase]}
    >
      {phase !== "finished" && <Progress run={run} />}
      {phase === "finished" && moved > 0 && (
        <Notice tone="success">{result(countOf(moved, "case"))}</Notice>
      )}
      {phase !== "sending" && refused.length > 0 && (
        <Refusals refused={refused} onOpenCase={onOpenCase} />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -spacing.lg },
  reason: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.slate[100],
  },
});
