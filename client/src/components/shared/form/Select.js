// One choice from a list, drawn as a form field or as a filter pill.

import { useState } from "react";
import { t } from "handover-rules/language";
import ChoiceDialog from "./ChoiceDialog";
import PickerField from "./PickerField";
import Pill from "./Pill";

export default function Select({
  label,
  value,
  options,
  onChange,
  clearLabel,
  placeholder = clearLabel ?? t("Choose"),
  pill,
  icon = "chevron-down",
  ...field
}) {
  const [choosing, setChoosing] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const open = () => setChoosing(true);
  return (
    <>
      {pill ? (
        <Pill
          label={chosen?.label ?? label}
          aria-label={`${label}: ${chosen?.label ?? placeholder}`}
          selected={Boolean(chosen)}
          opens
          onPress={open}
        />
      ) : (
        <PickerField
          label={label}
          text={chosen?.label}
          placeholder={placeholder}
          icon={icon}
          onPress={open}
          {...field}
        />
      )}
      <ChoiceDialog
        visible={choosing}
        title={label}
        options={clearLabel ? [{ value: null, label: clearLabel }, ...options] : options}
        value={value ?? null}
        onChoose={onChange}
        onDismiss={() => setChoosing(false)}
      />
    </>
  );
}
