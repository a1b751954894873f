// The screen of a unit's plan, for any role: its pins, and the same defects or jobs as a list.

import { STATUS_LABELS } from "handover-rules/defectTerms";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { t, term } from "handover-rules/language";
import useWide from "../../hooks/useWide";
import { spacing, widths } from "../../services/styles/tokens";
import { plansOf } from "../../utils/pins";
import { joinDetails } from "../../utils/words";
import { caseNameOf } from "../caseParts/caseWords";
import { titleOf } from "../caseParts/jobWords";
import StatusChip from "../caseParts/StatusChip";
import { Card, EmptyState, FilterPills, ListRow, PagedList, Screen, Text } from "../shared";
import PinnedPlan from "./PinnedPlan";

const ALL = "all";

const isClosed = ({ status }) => status === "closed";
const openFirst = (a, b) =>
  isClosed(a) - isClosed(b) || (a.caseNumber ?? Infinity) - (b.caseNumber ?? Infinity) || 0;

function statusOptions(rows) {
  const counted = Object.entries(STATUS_LABELS).map(([value, label]) => ({
    value,
    label: t(label),
    count: rows.filter(({ status }) => status === value).length,
  }));
  return [
    { value: ALL, label: t("All"), count: rows.length },
    ...counted.filter(({ count }) => count),
  ];
}

/** `current` is the plan that the unit has now, where that is known. */
export default function PlanAndList({ rows, current, at, onOpen }) {
  const wide = useWide();
  const [chosen, setChosen] = useState(ALL);
  const pinned = useMemo(() => rows.filter(({ plan }) => plan).sort(openFirst), [rows]);
  const plans = useMemo(() => plansOf([...pinned, { plan: current }]), [pinned, current]);
  const options = statusOptions(pinned);
  const status = options.some(({ value }) => value === chosen) ? chosen : ALL;
  const shown = useMemo(
    () => pinned.filter((row) => status === ALL || row.status === status),
    [pinned, status],
  );

  if (plans.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="map"
          title={t("No floor plan for this unit")}
          hint={t("It shows here once the managing agent has added one to the unit’s type.")}
        />
      </Screen>
    );
  }

  const plan = <PinnedPlan {...{ plans, at, onOpen }} rows={shown} share={wide ? 0.7 : 0.45} />;
  const list = (
    <PagedList
      items={shown}
      header={
        <>
          {!wide && plan}
          {options.length > 2 && (
            <FilterPills
              wrap={wide}
              label={t("Pins to show")}
              {...{ options }}
              value={status}
              onChange={setChosen}
            />
          )}
          {pinned.length > 0 && pinned.length < rows.length && (
            <Text variant="small" tone="muted">
              {t("With no pin, and so not shown: {count}", { count: rows.length - pinned.length })}
            </Text>
          )}
        </>
      }
      empty={
        <EmptyState
          icon="map-pin"
          title={t("No pins yet")}
          hint={t("A defect can be pinned as it is lodged or corrected.")}
        />
      }
      renderItem={({ item }) => (
        <Card flush>
          <ListRow
            title={titleOf(item)}
            detail={joinDetails(caseNameOf(item), term(item.room))}
            right={
              <View>
                <StatusChip status={item.status} closedHow={item.closedHow} />
              </View>
            }
            chevron={false}
            onPress={() => onOpen(item.id)}
          />
        </Card>
      )}
    />
  );

  return (
    <Screen scroll={false}>
      {wide ? (
        <View style={styles.columns}>
          <View style={styles.plan}>{plan}</View>
          <View style={styles.list}>{list}</View>
        </View>
      ) : (
        list
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    flexDirection: "row",
    alignSelf: "center",
    width: "100%",
    maxWidth: widths.wide,
  },
  plan: { flex: 2, paddingLeft: spacing.lg, paddingTop: spacing.lg },
  list: { flex: 1 },
});
