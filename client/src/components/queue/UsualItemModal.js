// Gives one item of a category a usual firm of its own, such as the aircon among M&E fittings.

import useForm from "../../hooks/useForm";
import { Button, FormDialog, Select } from "../shared";
import { useChooseUsualFirm } from "./useContractors";

const keyOf = ({ category, item }) => JSON.stringify([category, item]);

/** An item that is in several rooms is one choice. */
function itemOptions(catalogue) {
  const options = catalogue.map((each) => ({
    value: keyOf(each),
    label: each.item,
    detail: each.category,
  }));
  return [...new Map(options.map((option) => [option.value, option])).values()].sort(
    (a, b) => a.detail.localeCompare(b.detail) || a.label.localeCompare(b.label),
  );
}

/** With `choice`, it changes or removes that one. */
export default function UsualItemModal({ developmentId, catalogue, firms, choice, onDismiss }) {
  const { mutateAsync } = useChooseUsualFirm(developmentId);
  const form = useForm({
    initial: { key: choice ? keyOf(choice) : null, firmId: choice?.firmId ?? null },
    check: ({ key, firmId }) => ({
      key: key ? null : "Choose an item.",
      firmId: firmId ? null : "Choose a contractor.",
    }),
    save({ key, firmId }, way) {
      const [category, item] = JSON.parse(key);
      return mutateAsync({ category, item, firmId: way === "remove" ? null : firmId });
    },
    onSaved: onDismiss,
  });

  return (
    <FormDialog
      form={form}
      title={choice?.item ?? "An item with its own contractor"}
      extra={
        choice && <Button variant="text" title="Remove" onPress={() => form.submit("remove")} />
      }
      onDismiss={onDismiss}
    >
      {!choice && <Select label="Item" options={itemOptions(catalogue)} {...form.choice("key")} />}
      <Select
        label="Contractor"
        hint="It gets this item in every room."
        options={firms}
        {...form.choice("firmId")}
      />
    </FormDialog>
  );
}
