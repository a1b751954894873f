// The fields of the weekly slots form. `single` edits one slot, so it takes one day and one time.

import { WEEKDAYS } from "handover-rules/slots";
import { StyleSheet } from "react-native";
import DateField from "../calendar/DateField";
import { Button, Field, IconButton, Pill, Row, TextField, TimeField } from "../shared";
import { timeAfter } from "./templateForm";

function Weekdays({ value, single, error, onChange }) {
  function toggle(weekday) {
    if (single) return onChange([weekday]);
    return onChange(
      value.includes(weekday) ? value.filter((day) => day !== weekday) : [...value, weekday],
    );
  }
  return (
    <Field label={single ? "Day" : "Days"} error={error}>
      <Row wrap>
        {WEEKDAYS.map((name, index) => (
          <Pill
            key={name}
            label={name.slice(0, 3)}
            aria-label={name}
            selected={value.includes(index + 1)}
            onPress={() => toggle(index + 1)}
          />
        ))}
      </Row>
    </Field>
  );
}

function Times({ value: times, error: errors, onChange }) {
  const change = (index, part) =>
    onChange(times.map((time, i) => (i === index ? { ...time, ...part } : time)));
  return times.map(({ start, end }, index) => (
    <Row key={index} top wrap>
      <TimeField
        label="Starts"
        icon="chevron-down"
        value={start}
        onChange={(time) => change(index, { start: time })}
        style={styles.time}
      />
      <TimeField
        label="Ends"
        icon="chevron-down"
        value={end}
        onChange={(time) => change(index, { end: time })}
        error={errors?.[index]}
        style={styles.time}
      />
      {times.length > 1 && (
        <IconButton
          icon="trash-2"
          label={`Remove time ${index + 1}`}
          onPress={() => onChange(times.filter((_, i) => i !== index))}
          style={styles.remove}
        />
      )}
    </Row>
  ));
}

export default function SlotTemplateFields({ form, single, site }) {
  const { times } = form.values;
  const calendar = {
    developmentId: site.developmentId,
    timezone: site.timezone,
    clearable: true,
    allowHolidays: true,
  };
  return (
    <>
      <Weekdays single={single} {...form.choice("weekdays")} />
      <Times {...form.choice("times")} />
      {!single && (
        <Button
          compact
          variant="grey"
          icon="plus"
          title="Add another time"
          onPress={() => form.edit({ times: [...times, timeAfter(times.at(-1))] })}
        />
      )}
      <TextField label="Places in each slot" inputMode="numeric" {...form.text("capacity")} />
      <DateField
        {...calendar}
        label="First date (optional)"
        placeholder="From today"
        {...form.choice("firstDate")}
      />
      <DateField
        {...calendar}
        label="Last date (optional)"
        placeholder="No end"
        {...form.choice("lastDate")}
        error={form.errors.dates}
      />
    </>
  );
}

const styles = StyleSheet.create({
  time: { flexGrow: 1, flexBasis: 110 },
  remove: { alignSelf: "flex-end" },
});
