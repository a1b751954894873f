// A form field for a day, chosen from the calendar.

import { formatDay } from "handover-rules/dates";
import { t } from "handover-rules/language";
import { useState } from "react";
import { Button, Dialog, PickerField } from "../shared";
import DayCalendar from "./DayCalendar";

export default function DateField({
  label,
  value,
  onChange,
  clearable,
  placeholder = t("Choose a date"),
  error,
  hint,
  style,
  ...calendar
}) {
  const [choosing, setChoosing] = useState(false);

  function choose(day) {
    setChoosing(false);
    onChange(day);
  }

  return (
    <>
      <PickerField
        label={label}
        text={value ? formatDay(value, "ddd D MMM YYYY") : undefined}
        placeholder={placeholder}
        icon="calendar"
        error={error}
        hint={hint}
        style={style}
        onPress={() => setChoosing(true)}
      />
      <Dialog
        visible={choosing}
        title={label}
        dismissOutside
        onDismiss={() => setChoosing(false)}
        actions={
          clearable &&
          value && <Button variant="text" title={t("Clear date")} onPress={() => choose(null)} />
        }
      >
        <DayCalendar value={value || null} onChange={choose} {...calendar} />
      </Dialog>
    </>
  );
}
