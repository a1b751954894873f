// Changes the queue's order, and names any but the usual one.

import { useState } from "react";
import { ChoiceDialog, Pill } from "../shared";
import { SORT_OPTIONS } from "./queueFilters";

/** The first option is the default, for which `sort` is undefined. */
export default function SortPill({ sort, onChange }) {
  const [choosing, setChoosing] = useState(false);
  const [usual] = SORT_OPTIONS;
  const { value, label } = SORT_OPTIONS.find((option) => option.value === sort) ?? usual;
  return (
    <>
      <Pill
        opens
        selected={value !== usual.value}
        label={value === usual.value ? "Sort" : label}
        aria-label={`Sort: ${label}`}
        onPress={() => setChoosing(true)}
      />
      <ChoiceDialog
        visible={choosing}
        title="Sort"
        options={SORT_OPTIONS}
        value={value}
        onChoose={(chosen) => onChange(chosen === usual.value ? undefined : chosen)}
        onDismiss={() => setChoosing(false)}
      />
    </>
  );
}
