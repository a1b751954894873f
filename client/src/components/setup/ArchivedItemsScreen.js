// Catalogue items that owners no longer see, each of which can be restored.

import { useArchivedItems, useSaveCatalogueItem } from "./useSetup";
import { joinDetails } from "../../utils/words";
import { Button, EmptyState, ErrorNotice, PagedList, Screen, useToast } from "../shared";
import inDevelopment from "./inDevelopment";
import RowCard from "./RowCard";

function ArchivedItemsScreen({ site }) {
  const toast = useToast();
  const query = useArchivedItems(site.developmentId);
  const restoring = useSaveCatalogueItem();
  const restore = ({ id, item }) =>
    restoring.mutate({ id, archived: false }, { onSuccess: () => toast(`${item} restored`) });

  return (
    <Screen scroll={false} footer={restoring.error && <ErrorNotice error={restoring.error} />}>
      <PagedList
        query={query}
        items={query.data ?? []}
        renderItem={({ item }) => (
          <RowCard
            title={item.item}
            detail={joinDetails(item.room, item.category)}
            right={
              <Button
                compact
                variant="text"
                title="Restore"
                label={`Restore ${item.item}`}
                onPress={() => restore(item)}
              />
            }
          />
        )}
        empty={
          <EmptyState
            icon="archive"
            title="Nothing is archived"
            hint="Items that you archive are kept here."
          />
        }
      />
    </Screen>
  );
}

export default inDevelopment(ArchivedItemsScreen);
