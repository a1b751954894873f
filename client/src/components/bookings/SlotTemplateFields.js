// The fields of the weekly slots form. `single` edits one slot, so it takes one day and one time.

import { WEEKDAYS } from "handover-rules/slots";
import { StyleSheet } from "react-native";
import DateField from "../calendar/DateField";
import { Button, IconButton, Pill, Row, TextField, TimeField } from "../shared";
import Field from "../shared/form/Field";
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

function Times({ value: times, errors, onChange }) {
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

export default function SlotTemplateFields({ form, problems, single, site, onChange }) {
  const set = (field) => (value) => onChange({ ...form, [field]: value });
  const calendar = {
    developmentId: site.developmentId,
    timezone: site.timezone,
    clearable: true,
    allowHolidays: true,
  };
  return (
    <>
      <Weekdays
        value={form.weekdays}
        single={single}
        error={problems.weekdays}
        onChange={set("weekdays")}
      />
      <Times value={form.times} errors={problems.times} onChange={set("times")} />
      {!single && (
        <Button
          compact
          variant="grey"
          icon="plus"
          title="Add another time"
          onPress={() => set("times")([...form.times, timeAfter(form.times.at(-1))])}
        />
      )}
      <TextField
        label="Places in each slot"
        inputMode="numeric"
        value={form.capacity}
        onChangeText={set("capacity")}
        error={problems.capacity}
      />
      <DateField
        {...calendar}
        label="First date (optional)"
        placeholder="From today"
        value={form.firstDate}
        onChange={set("firstDate")}
      />
      <DateField
        {...calendar}
        label="Last date (optional)"
        placeholder="No end"
        value={form.lastDate}
        onChange={set("lastDate")}
        error={problems.dates}
      />
    </>
  );
}

const styles = StyleSheet.create({
  time: { flexGrow: 1, flexBasis: 110 },
  remove: { alignSelf: "flex-end" },
});
