// One room of the catalogue: its items by category, and renaming, copying or archiving the room.

import { countOf } from "handover-rules/wording";
import { useState } from "react";
import useCatalogue from "../../hooks/useCatalogue";
import { useChangeRoom } from "./useSetup";
import {
  Button,
  EmptyState,
  ErrorNotice,
  PagedList,
  Row,
  Screen,
  Stack,
  Text,
  useConfirm,
} from "../shared";
import CatalogueItemModal from "./CatalogueItemModal";
import inDevelopment from "./inDevelopment";
import RoomNameModal from "./RoomNameModal";
import RowCard from "./RowCard";

function CatalogueRoomScreen({ site, navigation, route }) {
  const { developmentId, defaultRepairDays } = site;
  const room = route.params?.room;
  const query = useCatalogue(developmentId);
  const archiving = useChangeRoom("archive");
  const [confirm, confirmDialog] = useConfirm();
  const [editing, setEditing] = useState(null);
  const [naming, setNaming] = useState(null);
  const items = query.data?.filter((item) => item.room === room) ?? [];

  async function archive() {
    const message =
      "Owners will no longer see this room. Its defects stay, and its items can be restored.";
    if (
      await confirm({ title: `Archive ${room}?`, message, confirmTitle: "Archive", danger: true })
    ) {
      archiving.mutate({ developmentId, room }, { onSuccess: () => navigation.goBack() });
    }
  }

  const renderItem = ({ item, index }) => (
    <Stack gap="sm">
      {item.category !== items[index - 1]?.category && (
        <Text variant="heading">{item.category}</Text>
      )}
      <RowCard
        title={item.item}
        detail={`${countOf(item.repairDays ?? defaultRepairDays, "day")}${item.repairDays === null ? " (default)" : ""}`}
        onPress={() => setEditing(item)}
      />
    </Stack>
  );

  return (
    <Screen
      scroll={false}
      footer={
        room && <Button icon="plus" title="Add an item" onPress={() => setEditing({ room })} />
      }
    >
      <PagedList
        query={query}
        items={items}
        renderItem={renderItem}
        header={
          items.length > 0 && (
            <>
              <Text variant="title">{room}</Text>
              <Row wrap>
                <Button compact variant="grey" title="Rename" onPress={() => setNaming("rename")} />
                <Button
                  compact
                  variant="grey"
                  title="Copy room"
                  onPress={() => setNaming("copy")}
                />
                <Button
                  compact
                  variant="grey"
                  title="Archive room"
                  loading={archiving.isPending}
                  onPress={archive}
                />
              </Row>
              <ErrorNotice error={archiving.error} />
            </>
          )
        }
        empty={
          <EmptyState
            icon="list"
            title="No items in this room"
            hint="Owners see it once it has one."
          />
        }
      />
      {editing && (
        <CatalogueItemModal site={site} item={editing} onDismiss={() => setEditing(null)} />
      )}
      {naming && (
        <RoomNameModal
          action={naming}
          developmentId={developmentId}
          room={room}
          onNamed={(name) => navigation.setParams({ room: name })}
          onDismiss={() => setNaming(null)}
        />
      )}
      {confirmDialog}
    </Screen>
  );
}

export default inDevelopment(CatalogueRoomScreen);
