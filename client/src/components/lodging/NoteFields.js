// A unit defect's note, and how serious it is.

import { SEVERITY_LABELS } from "handover-rules/defectTerms";
import { Field, FilterPills, TextField } from "../shared";

const SEVERITIES = [
  { value: null, label: "Not sure" },
  ...Object.entries(SEVERITY_LABELS).map(([value, label]) => ({ value, label })),
];

export default function NoteFields({ form, error, onChange }) {
  const listed = Boolean(form.catalogueItemId);
  return (
    <>
      <TextField
        multiline
        label={listed ? "Location note (optional)" : "What is wrong, and where"}
        placeholder={
          listed ? "Left of the window, at knee height" : "Gap under the worktop, by the sink"
        }
        value={form.locationNote}
        error={error}
        onChangeText={(locationNote) => onChange({ locationNote })}
      />
      <Field label="Severity (optional)">
        <FilterPills
          wrap
          label="Severity"
          options={SEVERITIES}
          value={form.severity}
          onChange={(severity) => onChange({ severity })}
        />
      </Field>
    </>
  );
}
