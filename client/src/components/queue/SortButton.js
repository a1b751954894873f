// Names the queue's order, and changes it.

import { useState } from "react";
import { Button, ChoiceDialog } from "../shared";
import { SORT_OPTIONS } from "./queueFilters";

/** The first option is the default, for which `sort` is undefined. */
export default function SortButton({ sort, onChange }) {
  const [choosing, setChoosing] = useState(false);
  const [usual] = SORT_OPTIONS;
  const { value, label } = SORT_OPTIONS.find((option) => option.value === sort) ?? usual;
  return (
    <>
      <Button
        compact
        variant="text"
        icon="arrow-down"
        title={label}
        label={`Order: ${label}`}
        onPress={() => setChoosing(true)}
      />
      <ChoiceDialog
        visible={choosing}
        title="Order"
        options={SORT_OPTIONS}
        value={value}
        onChoose={(chosen) => onChange(chosen === usual.value ? undefined : chosen)}
        onDismiss={() => setChoosing(false)}
      />
    </>
  );
}
