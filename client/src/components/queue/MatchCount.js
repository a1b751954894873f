// How many cases match, beside the checkbox that selects them all.

import { countOf } from "handover-rules/wording";
import { StyleSheet } from "react-native";
import { Button, Checkbox, Row, Text } from "../shared";

function wordsFor(count, chosen) {
  if (Object.keys(chosen).length === 0) return countOf(count, "open case");
  return countOf(count, "case matches", "cases match");
}

export default function MatchCount({ queue: { count, outdated }, chosen, selection, onAssignAll }) {
  if (!count) return null;
  const checked = selection.size === count || (selection.size > 0 && "mixed");
  return (
    <Row between wrap>
      <Row gap="xs" style={styles.shrink}>
        <Checkbox
          hideLabel
          label="Select all that match"
          checked={checked}
          disabled={outdated || selection.selecting}
          onChange={(all) => (all ? selection.selectAll() : selection.clear())}
        />
        <Text variant="strong" aria-live="polite" style={styles.shrink}>
          {outdated || selection.selecting ? "Counting…" : wordsFor(count, chosen)}
        </Text>
      </Row>
      {chosen.status === "lodged" && selection.size === 0 ? (
        <Button
          compact
          icon="user-plus"
          title="Assign all"
          disabled={outdated}
          onPress={onAssignAll}
        />
      ) : (
        <Text variant="caption" tone="muted">
          Most urgent first
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
