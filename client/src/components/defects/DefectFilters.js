// Narrows an owner's list by words, room and view.

import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { plural, t, term } from "handover-rules/language";
import { VIEWS } from "./defectViews";
import { groupByArea } from "../../utils/groupByArea";
import PlanLink from "../plans/PlanLink";
import { FilterPills, Row, SearchField, Select } from "../shared";

export const NO_FILTERS = { view: "all", room: null, search: "" };

/** `defects` is the whole unit's, and `counts` is of those that the room and search leave. */
export default function DefectFilters({ filters, onChange, defects, counts }) {
  const change = (changed) => onChange({ ...filters, ...changed });
  const rooms = useMemo(
    () =>
      groupByArea(defects).map((room) => ({
        value: room.area,
        label: term(room.area),
        detail: plural(room.defects.length, "{count} defect", "{count} defects"),
      })),
    [defects],
  );
  const views = Object.entries(VIEWS)
    .filter(([view, { always }]) => always || counts[view] > 0 || view === filters.view)
    .map(([view, { label }]) => ({ value: view, label: t(label), count: counts[view] }));

  return (
    <>
      <Row wrap>
        <View style={styles.search}>
          <SearchField
            label={t("Search defects")}
            value={filters.search}
            onChangeText={(search) => change({ search })}
          />
        </View>
        <Select
          pill
          label={t("Room")}
          clearLabel={t("All rooms")}
          value={filters.room}
          options={rooms}
          onChange={(room) => change({ room })}
        />
        <PlanLink
          developmentId={defects[0].developmentId}
          unitId={defects[0].unitId}
          defects={defects}
        />
      </Row>
      <FilterPills
        label={t("Defects to show")}
        value={filters.view}
        options={views}
        onChange={(view) => change({ view })}
      />
    </>
  );
}

const styles = StyleSheet.create({ search: { flexGrow: 1, flexBasis: 200 } });
