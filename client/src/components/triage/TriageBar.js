// Triage's buttons. At a desk each shows its key.

import { StyleSheet } from "react-native";
import { colors, spacing } from "../../services/styles/tokens";
import { Icon, Row, Stack, Text, Touchable } from "../shared";
import KeyButton from "./KeyButton";

/** An icon over a word, so that a phone has room for them all in one row. */
function Tool({ command: { title, short = title, icon, run } }) {
  const color = run ? colors.slate[800] : colors.slate[500];
  return (
    <Touchable aria-label={title} disabled={!run} onPress={() => run()} style={styles.tool}>
      <Icon name={icon} color={color} />
      <Text variant="caption" style={{ color }}>
        {short}
      </Text>
    </Touchable>
  );
}

function LastDecision({ last, children }) {
  return (
    <Row gap="xs" style={styles.last}>
      <Text role="status" variant="caption" tone={last?.tone} preview={2} style={styles.shrink}>
        {last?.words}
      </Text>
      {children}
    </Row>
  );
}

/** `why` says why the leading command's firm is ready, and `last` how the last decision stands. */
export default function TriageBar({ commands, count, why, last, wide, showsKeys }) {
  const { lead, firm, close, duplicate, ask, back, skip, skipUnit, undo } = commands;
  const button = (command, variant, look) => (
    <KeyButton key={command.key} {...{ command, variant, showsKeys }} {...look} />
  );
  const undoing = <LastDecision last={last}>{undo.run ? button(undo, "text") : null}</LastDecision>;
  const leading = button(lead, "primary", { style: styles.lead });
  const reason = (
    <Row between wrap gap="xs">
      <Text variant="caption" tone="muted" style={styles.shrink}>
        {why}
      </Text>
      <Text variant="caption">{`${count.toLocaleString("en-SG")} left`}</Text>
    </Row>
  );

  if (wide) {
    return (
      <Stack gap="xs" style={styles.snug}>
        {reason}
        <Row wrap>
          {leading}
          {[firm, close, duplicate, ask].map((each) => button(each, "grey"))}
        </Row>
        <Row wrap gap="xs">
          {[back, skip, skipUnit].map((each) => button(each, "text"))}
          {undoing}
        </Row>
      </Stack>
    );
  }
  return (
    <Stack gap="xs" style={styles.snug}>
      {last || undo.run ? <Row>{undoing}</Row> : null}
      {reason}
      <Row>{leading}</Row>
      <Row wrap between gap="xs">
        {[back, firm, close, duplicate, ask, skip].map((command) => (
          <Tool key={command.key} command={command} />
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  lead: { flex: 1, minWidth: 240 },
  last: { flex: 1, minWidth: 280, justifyContent: "flex-end" },
  shrink: { flexShrink: 1 },
  snug: { marginVertical: -spacing.sm, paddingTop: spacing.xs },
  tool: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    minWidth: 44,
    minHeight: 48,
  },
});
