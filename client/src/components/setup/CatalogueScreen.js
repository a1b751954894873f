// The catalogue's rooms, in the order that owners see them.

import { countOf } from "handover-rules/wording";
import { useState } from "react";
import useCatalogue from "../../hooks/useCatalogue";
import { roomsOf } from "../../utils/catalogueChoices";
import { Button, EmptyState, PagedList, Screen, Text } from "../shared";
import CatalogueItemModal from "./CatalogueItemModal";
import inDevelopment from "./inDevelopment";
import RowCard from "./RowCard";

function CatalogueScreen({ site, navigation }) {
  const query = useCatalogue(site.developmentId);
  const [adding, setAdding] = useState(false);
  const catalogue = query.data ?? [];
  const rooms = roomsOf(catalogue);
  const sizeOf = (name) => catalogue.filter(({ room }) => room === name).length;

  return (
    <Screen
      scroll={false}
      footer={<Button icon="plus" title="Add a room" onPress={() => setAdding(true)} />}
    >
      <PagedList
        query={query}
        items={rooms}
        keyExtractor={(room) => room}
        renderItem={({ item: room }) => (
          <RowCard
            title={room}
            detail={countOf(sizeOf(room), "item")}
            onPress={() => navigation.navigate("CatalogueRoom", { room })}
          />
        )}
        header={
          <>
            <Text tone="muted">
              Owners choose a room, a category and an item when they lodge a defect.
            </Text>
            <RowCard
              icon="archive"
              title="Archived items"
              onPress={() => navigation.navigate("ArchivedItems")}
            />
          </>
        }
        empty={
          <EmptyState
            icon="list"
            title="No rooms yet"
            hint="Add one so that owners can lodge defects."
          />
        }
      />
      {adding && <CatalogueItemModal site={site} onDismiss={() => setAdding(false)} />}
    </Screen>
  );
}

export default inDevelopment(CatalogueScreen);
