// Every unit of a development, with its handover status.

import { HANDOVER_LABELS } from "handover-rules/bookings";
import { formatDay } from "handover-rules/dates";
import { countOf } from "handover-rules/wording";
import { useState } from "react";
import { StyleSheet } from "react-native";
import useUnits from "../../hooks/useUnits";
import useUnitTypes from "../../hooks/useUnitTypes";
import { matching } from "../../utils/matching";
import { joinDetails } from "../../utils/words";
import { Button, EmptyState, PagedList, Pill, Row, Screen, SearchField, Text } from "../shared";
import inDevelopment from "./inDevelopment";
import NoMatches from "./NoMatches";
import RowCard from "./RowCard";

const detailOf = ({ handoverStatus, liabilityEndsOn, unitTypeId, mirrored }, types = []) =>
  joinDetails(
    types.find(({ id }) => id === unitTypeId)?.name,
    mirrored && "Mirrored",
    HANDOVER_LABELS[handoverStatus],
    liabilityEndsOn && `Liability ends ${formatDay(liabilityEndsOn)}`,
  );

function UnitsScreen({ site, route, navigation }) {
  const query = useUnits(site.developmentId);
  const types = useUnitTypes(site.developmentId).data;
  const [search, setSearch] = useState("");
  const units = query.data ?? [];
  const handedOver = route.params?.handedOver === "true";
  const listed = handedOver ? units.filter((unit) => unit.handoverStatus !== "pending") : units;
  const shown = matching(listed, search, ({ ref }) => ref);
  const blocks = new Set(shown.map(({ block }) => block));

  return (
    <Screen
      scroll={false}
      footer={
        <Row wrap>
          {units.length > 0 && (
            <Button
              variant="grey"
              icon="shield"
              title="Liability dates"
              onPress={() => navigation.navigate("LiabilityDates")}
              style={styles.button}
            />
          )}
          <Button
            icon="plus"
            title="Add units"
            onPress={() => navigation.navigate("AddUnits")}
            style={styles.button}
          />
        </Row>
      }
    >
      <PagedList
        query={query}
        items={shown}
        renderItem={({ item }) => (
          <RowCard
            title={item.ref}
            detail={detailOf(item, types)}
            onPress={() => navigation.navigate("UnitHandover", { unitId: item.id })}
          />
        )}
        header={
          units.length > 0 && (
            <>
              <SearchField label="Search units" value={search} onChangeText={setSearch} />
              <Row between wrap>
                <Text variant="small" tone="muted">
                  {`${countOf(shown.length, "unit")} in ${countOf(blocks.size, "block")}`}
                </Text>
                <Pill
                  label="Handed over"
                  selected={handedOver}
                  onPress={() =>
                    navigation.setParams({ handedOver: handedOver ? undefined : "true" })
                  }
                />
              </Row>
            </>
          )
        }
        empty={
          units.length > 0 ? (
            <NoMatches />
          ) : (
            <EmptyState
              icon="home"
              title="No units yet"
              hint="Paste them from a spreadsheet, or add them by hand."
            />
          )
        }
      />
    </Screen>
  );
}

export default inDevelopment(UnitsScreen);

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
