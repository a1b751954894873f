// Tells staff why a job cannot be done now. Nobody at home stops the whole unit, so that reason
// can cover its other jobs in the same step.

import { CANT_DO_LABELS } from "handover-rules/defectTerms";
import { noteProblem } from "handover-rules/inputs";
import { countOf } from "handover-rules/wording";
import useForm from "../../hooks/useForm";
import useOutbox from "../../hooks/useOutbox";
import { optionsOf } from "../../utils/options";
import caseDraft from "../caseParts/caseDraft";
import { Button, Checkbox, Field, FilterPills, FormDialog, Text, TextField } from "../shared";

const REASONS = optionsOf(CANT_DO_LABELS);

export default function CantDoModal({ job, others, onDismiss, onReported }) {
  const { moveAll } = useOutbox();
  const coversOthers = (reason) => reason === "noAccess" && others.length > 0;
  const form = useForm({
    draft: caseDraft("cantDo", job, "Can’t do"),
    initial: { reason: null, note: "", wholeStop: true },
    check: ({ reason, note }) => ({
      reason: reason ? null : "Choose a reason.",
      note: noteProblem(note),
    }),
    save({ reason, note, wholeStop }) {
      const jobs = coversOthers(reason) && wholeStop ? [job, ...others] : [job];
      return moveAll(jobs, "cantDo", { reason, note: note.trim() || undefined });
    },
    onSaved: onReported,
  });

  return (
    <FormDialog
      form={form}
      title="Can't do this job"
      action="Tell staff"
      extra={<Button variant="text" title="Cancel" onPress={onDismiss} />}
      onDismiss={onDismiss}
    >
      <Text tone="muted">Staff are told why. The job stays on your list.</Text>
      <Field label="Reason" error={form.errors.reason}>
        <FilterPills wrap label="Reason" options={REASONS} {...form.choice("reason")} />
      </Field>
      {coversOthers(form.values.reason) && (
        <Checkbox
          label={`Also report ${countOf(others.length, "other job")} here`}
          {...form.tick("wholeStop")}
        />
      )}
      <TextField multiline label="Note (optional)" {...form.text("note")} />
    </FormDialog>
  );
}
