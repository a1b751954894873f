// How many cases match, beside the checkbox that selects them all, and what to do with the list.

import { countOf } from "handover-rules/wording";
import { StyleSheet } from "react-native";
import { Button, Checkbox, Row, Text } from "../shared";

function wordsFor(count, chosen) {
  if (Object.keys(chosen).length === 0) return countOf(count, "open case");
  return countOf(count, "case matches", "cases match");
}

export default function MatchCount({
  queue: { count, outdated },
  chosen,
  selection,
  onAssignAll,
  children,
}) {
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
      <Row wrap gap="xs" style={styles.shrink}>
        {children}
        {chosen.status === "lodged" && selection.size === 0 && (
          <Button
            compact
            variant="grey"
            icon="user-plus"
            title="Assign all"
            disabled={outdated}
            onPress={onAssignAll}
          />
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
