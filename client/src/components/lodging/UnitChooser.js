// Staff lodge for any unit, so they first find it.

import { useState } from "react";
import { StyleSheet } from "react-native";
import { radius } from "../../services/styles/tokens";
import { EmptyState, ListRow, PagedList, Screen, SearchField, Text } from "../shared";

/** "12 05-34", "#05-34" and "0534" all find Blk 12 #05-34. */
const squeezed = (text) => text.toLowerCase().replace(/blk|[^a-z0-9]/g, "");

export default function UnitChooser({ query, onChoose }) {
  const [search, setSearch] = useState("");
  const wanted = squeezed(search);
  return (
    <Screen scroll={false}>
      <PagedList
        query={query}
        items={query.data?.filter((unit) => squeezed(unit.ref).includes(wanted)) ?? []}
        header={
          <>
            <Text variant="title">Which unit?</Text>
            <SearchField label="Search units" value={search} onChangeText={setSearch} />
          </>
        }
        renderItem={({ item }) => (
          <ListRow title={item.ref} onPress={() => onChoose(item.id)} style={styles.row} />
        )}
        empty={
          <EmptyState
            icon="home"
            title={search ? "No unit matches" : "No units yet"}
            hint={
              search ? "Try the block and number, such as 12 05-34." : "Add them in Setup first."
            }
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { borderRadius: radius.md } });
