// The queue's filters as pills. Each part takes the `chosen` filters, the `choices` of those that
// have a list, and `onChange`, which is given the filters to set or (as undefined) to remove.

import { labelOfFilter, statusOf, SWITCHES } from "./queueFilters";
import { Pill, Select } from "../shared";

const LISTS = {
  waitingOn: { label: "Waiting for", clearLabel: "Anyone" },
  firmId: { label: "Contractor", clearLabel: "All contractors" },
  block: { label: "Block", clearLabel: "All blocks" },
  unitId: { label: "Unit", clearLabel: "All units" },
  room: { label: "Room", clearLabel: "All rooms" },
  severity: { label: "Severity", clearLabel: "Any severity" },
  category: { label: "Category", clearLabel: "All categories" },
};

export function ListPills({ names = Object.keys(LISTS), chosen, choices, onChange }) {
  // A link may name a contractor who has left, or a room that the catalogue has lost.
  function optionsOf(name) {
    const value = chosen[name];
    if (!value || choices[name].some((option) => option.value === value)) return choices[name];
    return [{ value, label: labelOfFilter(name, value, choices) }, ...choices[name]];
  }

  return (
    <>
      <Select
        pill
        label="Status"
        value={statusOf(chosen)}
        options={choices.status}
        onChange={(status) => onChange({ status })}
      />
      {names.map((name) => (
        <Select
          key={name}
          pill
          {...LISTS[name]}
          value={chosen[name]}
          options={optionsOf(name)}
          onChange={(value) => onChange({ [name]: value ?? undefined })}
        />
      ))}
    </>
  );
}

export function SwitchPills({ names = Object.keys(SWITCHES), chosen, onChange }) {
  return names.map((name) => (
    <Pill
      key={name}
      label={SWITCHES[name]}
      selected={Boolean(chosen[name])}
      onPress={() => onChange({ [name]: chosen[name] ? undefined : "true" })}
    />
  ));
}

export function RemovablePills({ names, chosen, choices, onChange }) {
  return names.map((name) => {
    const label = labelOfFilter(name, chosen[name], choices);
    return (
      <Pill
        key={name}
        selected
        icon="x"
        label={label}
        role="button"
        aria-checked={undefined}
        aria-label={`Remove filter: ${label}`}
        onPress={() => onChange({ [name]: undefined })}
      />
    );
  });
}

/** Whether only a link can set this filter. */
export const hasNoControl = (name) => name !== "status" && !LISTS[name] && !SWITCHES[name];
