// Edits a catalogue item, adds one to a room, or starts a new room with its first item.

import { sameItem, twinProblem } from "handover-rules/catalogue";
import { repairDaysProblem } from "handover-rules/setupInputs";
import { countOf } from "handover-rules/wording";
import useForm from "../../hooks/useForm";
import useCatalogue from "../../hooks/useCatalogue";
import { useSaveCatalogueItem } from "./useSetup";
import { categoriesOf } from "../../utils/catalogueChoices";
import { Button, FilterPills, FormDialog, Stack, TextField, useToast } from "../shared";
import { missing, NAME_FIELD, NUMBER_FIELD } from "./setupWords";

function titleOf({ id, room }) {
  if (id) return "Edit item";
  return room ? `New item in ${room}` : "New room";
}

export default function CatalogueItemModal({ site, item = {}, onDismiss }) {
  const { developmentId, defaultRepairDays } = site;
  const toast = useToast();
  const catalogue = useCatalogue(developmentId).data ?? [];
  const categories = categoriesOf(catalogue);
  const archiving = useSaveCatalogueItem();

  // A twin that is there already can still have its repair days changed.
  const twinOf = (values) =>
    item.id && sameItem(item, values) ? null : twinProblem({ ...values, id: item.id }, catalogue);

  const saveItem = useSaveCatalogueItem().mutateAsync;
  const form = useForm({
    draft: {
      name: `catalogueItem:${developmentId}:${item.id ?? item.room ?? ""}`,
      title: "Catalogue item",
      detail: item.room,
    },
    initial: {
      room: item.room ?? "",
      category: item.category ?? "",
      item: item.item ?? "",
      repairDays: String(item.repairDays ?? ""),
    },
    check: (values) => ({
      room: missing(values.room, "Enter the room's name."),
      category: missing(values.category, "Choose or type a category."),
      item: twinOf(values) ?? missing(values.item, "Say what is wrong, such as Hollow tile."),
      repairDays: values.repairDays && repairDaysProblem(values.repairDays),
    }),
    save: (values) =>
      saveItem({
        id: item.id,
        developmentId,
        room: values.room,
        category: values.category,
        item: values.item,
        repairDays: values.repairDays ? Number(values.repairDays) : null,
      }),
    onSaved: () => finish("Item saved"),
  });

  function finish(words) {
    toast(words);
    onDismiss();
  }

  const archive = () =>
    archiving.mutate({ id: item.id, archived: true }, { onSuccess: () => finish("Item archived") });

  return (
    <FormDialog
      form={form}
      title={titleOf(item)}
      extra={
        item.id && (
          <Button
            variant="text"
            title="Archive item"
            loading={archiving.isPending}
            onPress={archive}
          />
        )
      }
      extraError={archiving.error}
      onDismiss={onDismiss}
    >
      {!item.room && <TextField label="Room" {...NAME_FIELD} {...form.text("room")} />}
      <Stack gap="sm">
        <TextField label="Category" {...NAME_FIELD} {...form.text("category")} />
        <FilterPills
          wrap
          label="Categories in use"
          options={categories.map((value) => ({ value, label: value }))}
          {...form.choice("category")}
        />
      </Stack>
      <TextField label={item.room ? "Item" : "First item"} {...NAME_FIELD} {...form.text("item")} />
      <TextField
        label="Repair days"
        hint={`Leave empty for the default of ${countOf(defaultRepairDays, "day")}.`}
        {...NUMBER_FIELD}
        {...form.text("repairDays")}
      />
    </FormDialog>
  );
}
