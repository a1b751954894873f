// A case for staff. At a desk, the list that it was opened from stays beside it.

import { CANT_DO_LABELS, STATUS_LABELS, UNREPAIRED_LABELS } from "handover-rules/defectTerms";
import { daysRemainingLabel } from "handover-rules/targets";
import { placeOf } from "handover-rules/unitRefs";
import { countOf } from "handover-rules/wording";
import { memo, useCallback, useState } from "react";
import { StyleSheet } from "react-native";
import { useMembership } from "../../context/SessionContext";
import useKeys, { HAS_KEYS } from "../../services/device/useKeys";
import { colors, spacing } from "../../services/styles/tokens";
import { joinDetails } from "../../utils/words";
import { caseNameOf } from "../caseParts/caseWords";
import { chosenIn, sortIn } from "../queue/queueFilters";
import useQueue from "../queue/useQueue";
import { EmptyState, fromPart, PagedList, Row, Text } from "../shared";
import Beside, { useRoom } from "./Beside";
import KeyCap from "./KeyCap";
import SideRow from "./SideRow";
import useKeptInView from "./useKeptInView";

const CaseScreen = fromPart("details", "CaseScreen");

function standingOf({ status, closedHow, blockedReason, overdue, daysRemaining }) {
  const state = UNREPAIRED_LABELS[closedHow] ?? CANT_DO_LABELS[blockedReason];
  return joinDetails(state ?? STATUS_LABELS[status], overdue && daysRemainingLabel(daysRemaining));
}

const QueueRow = memo(function QueueRow({ defect, ...row }) {
  return (
    <SideRow defect={defect} about={joinDetails(placeOf(defect), caseNameOf(defect))} {...row}>
      <Text variant="caption" tone={defect.overdue ? "danger" : "muted"} preview={1}>
        {standingOf(defect)}
      </Text>
    </SideRow>
  );
});

function QueueBeside({ developmentId, route: { params }, navigation }) {
  const chosen = chosenIn(params);
  const { rows, count, query } = useQueue(developmentId, chosen, sortIn(params));
  const listed = JSON.stringify({ ...chosen, sort: sortIn(params) });
  const open = useCallback(
    (id) => navigation.replaceParams({ id, ...JSON.parse(listed) }),
    [navigation, listed],
  );

  // Acting on a case can take it off the list, and the next one is then the one in its place.
  const index = rows.findIndex(({ id }) => id === params.id);
  const [lastIndex, setLastIndex] = useState(0);
  if (index >= 0 && index !== lastIndex) setLastIndex(index);
  const [previous, next] = [rows[lastIndex - 1], rows[index < 0 ? lastIndex : index + 1]];
  useKeys({ j: next && (() => open(next.id)), k: previous && (() => open(previous.id)) });
  const list = useKeptInView(index);

  const filtered = Object.keys(chosen).length > 0;
  return (
    <>
      <Row between wrap style={styles.head}>
        <Text variant="strong">
          {count === undefined ? "Cases" : countOf(count, filtered ? "case" : "open case")}
        </Text>
        {HAS_KEYS && (
          <Row aria-hidden gap="xs">
            <KeyCap name="k" />
            <KeyCap name="j" />
            <Text variant="caption" tone="muted">
              Up, down
            </Text>
          </Row>
        )}
      </Row>
      <PagedList
        {...list}
        gap={0}
        query={query}
        items={rows}
        empty={<EmptyState icon="check-circle" title="None left" />}
        renderItem={({ item }) => (
          <QueueRow defect={item} open={item.id === params.id} onOpen={open} />
        )}
      />
    </>
  );
}

export default function StaffCaseScreen(props) {
  const developmentId = useMembership().membership?.developmentId;
  const { forColumns } = useRoom();
  return (
    <Beside list={developmentId && <QueueBeside developmentId={developmentId} {...props} />}>
      <CaseScreen {...props} narrow={!forColumns} />
    </Beside>
  );
}

const styles = StyleSheet.create({
  head: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
});
