// The owner's defects, room by room. Its filters and search run on the device.

import { t } from "handover-rules/language";
import { searchRows } from "handover-rules/search";
import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import useUnitOverview from "./useUnitOverview";
import { countsOf, inView, rowsByRoom, VIEWS } from "./defectViews";
import { Button, EmptyState, PagedList, Row, Screen } from "../shared";
import DefectCard from "./DefectCard";
import DefectFilters, { NO_FILTERS } from "./DefectFilters";
import RoomHeading from "./RoomHeading";
import withOwnUnit from "./withOwnUnit";

const kindOf = (row) => (row.area ? "room" : "defect");

/** Another screen asks for a view through the route, and gets that view with nothing else set. */
function useFilters({ params }, navigation) {
  const [chosen, setChosen] = useState(NO_FILTERS);
  const asked = Object.hasOwn(VIEWS, params?.view) ? params.view : null;
  function choose(filters) {
    setChosen(filters);
    if (asked) navigation.setParams({ view: undefined });
  }
  return [asked ? { ...NO_FILTERS, view: asked } : chosen, choose];
}

function DefectsScreen({ membership, route, navigation }) {
  const { query, defects, today, counts: totals } = useUnitOverview(membership);
  const [filters, setFilters] = useFilters(route, navigation);
  const { view, room, search } = filters;

  const found = useMemo(
    () => searchRows(room ? defects.filter((each) => each.room === room) : defects, search),
    [defects, room, search],
  );
  const counts = useMemo(() => countsOf(found, today), [found, today]);
  const rows = useMemo(() => rowsByRoom(inView(found, view, today)), [found, view, today]);

  const list = useRef(null);
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [view]);

  const open = useCallback((id) => navigation.navigate("Case", { id }), [navigation]);
  const lodge = {
    title: t("Lodge a defect"),
    icon: "plus",
    onPress: () => navigation.navigate("Lodge", { unitId: membership.unitId }),
  };
  const hasAny = defects.length > 0;

  const footer = (hasAny || !query.data) && (
    <Row wrap>
      {totals.toConfirm > 0 && (
        <Button
          compact
          variant="grey"
          title={t("{count} to confirm", { count: totals.toConfirm })}
          onPress={() => navigation.navigate("ToConfirm")}
          style={styles.button}
        />
      )}
      <Button compact {...lodge} style={styles.button} />
    </Row>
  );

  return (
    <Screen scroll={false} footer={footer}>
      <PagedList
        ref={list}
        query={query}
        items={rows}
        getItemType={kindOf}
        renderItem={({ item }) =>
          item.area ? (
            <RoomHeading area={item.area} defects={item.defects} today={today} />
          ) : (
            <DefectCard defect={item} onOpen={open} />
          )
        }
        header={hasAny && <DefectFilters {...{ filters, defects, counts }} onChange={setFilters} />}
        empty={
          hasAny ? (
            <EmptyState
              icon="search"
              title={t("No defects match")}
              hint={t("Nothing fits this search and these filters.")}
              action={{ title: t("Clear filters"), onPress: () => setFilters(NO_FILTERS) }}
            />
          ) : (
            <EmptyState
              icon="clipboard"
              title={t("No defects lodged yet")}
              hint={t("Go through your home room by room, and photograph whatever needs fixing.")}
              action={lodge}
            />
          )
        }
      />
    </Screen>
  );
}

export default withOwnUnit(DefectsScreen);

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
