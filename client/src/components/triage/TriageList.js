// The sitting's cases under their units, each with what has become of it.

import { groupOf } from "handover-rules/triage";
import { countOf } from "handover-rules/wording";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { spacing, tones } from "../../services/styles/tokens";
import { joinDetails } from "../../utils/words";
import { caseNameOf } from "../caseParts/caseWords";
import { Icon, PagedList, Row, Text } from "../shared";
import { outcomeOf } from "./decisions";
import SideRow from "./SideRow";
import useKeptInView from "./useKeptInView";

const SKIPPED = { words: "Skipped", icon: "skip-forward", tone: "neutral" };
const TWIN = { words: "Likely twin", icon: "copy", tone: "warning" };

const Heading = memo(function Heading({ title, left, colleague }) {
  return (
    <Row between wrap gap="xs" style={styles.heading}>
      <Text variant="label">{title}</Text>
      <Text variant="caption" tone={colleague ? "warning" : "muted"}>
        {colleague ? `With ${colleague}` : countOf(left, "to do", "to do")}
      </Text>
    </Row>
  );
});

const CaseRow = memo(function CaseRow({ words, icon, tone, ...row }) {
  const { defect } = row;
  return (
    <SideRow about={joinDetails(defect.room ?? defect.commonArea, caseNameOf(defect))} {...row}>
      {words ? (
        <Row gap="xs">
          <Icon name={icon} size={12} color={tones[tone].text} />
          <Text variant="caption" tone={tone} preview={1} style={styles.mark}>
            {words}
          </Text>
        </Row>
      ) : null}
    </SideRow>
  );
});

function rowsOf(items, heldBy) {
  const rows = [];
  let heading;
  for (const item of items) {
    const { id, unitRef } = item.defect;
    const group = groupOf(item.defect);
    if (heading?.id !== group) {
      const title = unitRef ?? "Common property";
      heading = { id: group, title, left: 0, colleague: heldBy.get(group) };
      rows.push(heading);
    }
    heading.left += Number(item.toDecide);
    rows.push({ id, item });
  }
  return rows;
}

const typeOf = ({ item }) => (item ? "case" : "heading");

function TriageList({ triage: { items, open, skipped, heldBy, query }, onOpen }) {
  const rows = rowsOf(items, heldBy);
  const list = useKeptInView(open ? rows.findIndex(({ item }) => item === open) : -1);

  function markOf(item) {
    const waiting = skipped.has(item.defect.id) ? SKIPPED : item.brief.twins.length > 0 && TWIN;
    return outcomeOf(item) ?? waiting;
  }

  return (
    <PagedList
      {...list}
      gap={0}
      query={query}
      items={rows}
      getItemType={typeOf}
      renderItem={({ item: { item, ...heading } }) =>
        item ? (
          <CaseRow defect={item.defect} open={item === open} onOpen={onOpen} {...markOf(item)} />
        ) : (
          <Heading {...heading} />
        )
      }
    />
  );
}

export default memo(TriageList);

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  mark: { flexShrink: 1 },
});
