// The queue as a table, at desk width: one case's row, and the heads of the columns.

import { targetHasMoved } from "handover-rules/clocks";
import { formatDay } from "handover-rules/dates";
import { placeOf } from "handover-rules/unitRefs";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import useToday from "../../hooks/useToday";
import { colors, radius, spacing, TOUCH } from "../../services/styles/tokens";
import { ROLE_LABELS } from "../../utils/words";
import { caseNameOf, waitedOf } from "../caseParts/caseWords";
import { titleOf } from "../caseParts/jobWords";
import Photo from "../photos/Photo";
import DueLabel from "../caseParts/DueLabel";
import { Row, Text, Touchable } from "../shared";
import CaseCheckbox from "./CaseCheckbox";
import CaseChips from "./CaseChips";
import { aboutOf, comingVisitOf } from "./queueWords";

function Lines({ first, second, variant = "small", notes }) {
  return (
    <View style={styles.lines}>
      {first ? (
        <Text variant={variant} preview={notes && 2}>
          {first}
        </Text>
      ) : null}
      {second ? (
        <Text variant="caption" tone="muted" preview={notes && 1}>
          {second}
        </Text>
      ) : null}
    </View>
  );
}

const COLUMNS = [
  {
    head: "Place",
    size: { flex: 12, minWidth: 104 },
    cell: (defect) => <Lines variant="label" first={placeOf(defect)} second={caseNameOf(defect)} />,
  },
  {
    head: "Defect",
    size: { flex: 30 },
    cell: (defect) => (
      <Row gap="md">
        <Photo photo={defect.photos[0]} size={TOUCH} style={styles.photo} />
        <Lines notes variant="label" first={titleOf(defect)} second={aboutOf(defect)} />
      </Row>
    ),
  },
  {
    head: "Status",
    size: { flex: 18 },
    cell: (defect) => <CaseChips defect={defect} />,
  },
  {
    head: "Contractor",
    size: { flex: 16 },
    cell: (defect) => (
      <Lines
        first={defect.contractorName}
        second={defect.contractorName ? comingVisitOf(defect) : "No contractor"}
      />
    ),
  },
  {
    head: "Next move",
    size: { width: 80 },
    cell: (defect, today) => (
      <Lines first={ROLE_LABELS[defect.waitingOn]} second={waitedOf(defect, today)} />
    ),
  },
  {
    head: "Target",
    size: { width: 152 },
    cell: (defect) =>
      !defect.unsent && (
        <>
          <DueLabel defect={defect} />
          <Lines second={defect.status !== "closed" && formatDay(defect.targetDate)} />
          {targetHasMoved(defect) && (
            <Lines second={`First ${formatDay(defect.firstTargetDate)}`} />
          )}
        </>
      ),
  },
];

// A row is read out as one button, so a screen reader has no use for the heads.
export function CaseTableHead() {
  return (
    <Row aria-hidden gap="md" style={styles.head}>
      {COLUMNS.map(({ head, size }) => (
        <Text key={head} variant="caption" tone="neutral" style={size}>
          {head}
        </Text>
      ))}
    </Row>
  );
}

function CaseTableRow({ defect, selected, onToggle, onOpen }) {
  const today = useToday(defect.timezone);
  return (
    <View style={[styles.row, selected && styles.selected]}>
      <CaseCheckbox defect={defect} selected={selected} onToggle={onToggle} />
      <Touchable
        onPress={() => onOpen(defect.id)}
        style={[styles.cells, selected && styles.selected]}
      >
        {COLUMNS.map(({ head, size, cell }) => (
          <View key={head} style={size}>
            {cell(defect, today)}
          </View>
        ))}
      </Touchable>
    </View>
  );
}

export default memo(CaseTableRow);

const styles = StyleSheet.create({
  head: {
    paddingLeft: TOUCH + spacing.xs,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
    borderTopLeftRadius: radius.md,
    borderTopRightRadius: radius.md,
    backgroundColor: colors.slate[200],
  },
  row: {
    flexDirection: "row",
    alignItems: "center",
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  cells: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.primary[50] },
  lines: { flexShrink: 1 },
  photo: { borderRadius: radius.sm },
});
