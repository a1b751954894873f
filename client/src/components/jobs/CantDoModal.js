// Tells staff why a job cannot be done now. Nobody at home stops the whole unit, so that reason
// can cover its other jobs in the same step.

import { CANT_DO_LABELS } from "handover-rules/defectTerms";
import { noteProblem } from "handover-rules/inputs";
import { msg, plural, t } from "handover-rules/language";
import useForm from "../../hooks/useForm";
import useOutbox from "../../hooks/useOutbox";
import { optionsOf } from "../../utils/options";
import caseDraft from "../caseParts/caseDraft";
import { Button, Checkbox, Field, FilterPills, FormDialog, Text, TextField } from "../shared";

export default function CantDoModal({ job, others, onDismiss, onReported }) {
  const { moveAll } = useOutbox();
  const coversOthers = (reason) => reason === "noAccess" && others.length > 0;
  const form = useForm({
    draft: caseDraft("cantDo", job, msg("Can’t do")),
    initial: { reason: null, note: "", wholeStop: true },
    check: ({ reason, note }) => ({
      reason: reason ? null : t("Choose a reason."),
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
      title={t("Can't do this job")}
      action={t("Tell staff")}
      extra={<Button variant="text" title={t("Cancel")} onPress={onDismiss} />}
      onDismiss={onDismiss}
    >
      <Text tone="muted">{t("Staff are told why. The job stays on your list.")}</Text>
      <Field label={t("Reason")} error={form.errors.reason}>
        <FilterPills
          wrap
          label={t("Reason")}
          options={optionsOf(CANT_DO_LABELS)}
          {...form.choice("reason")}
        />
      </Field>
      {coversOthers(form.values.reason) && (
        <Checkbox
          label={plural(
            others.length,
            "Also report {count} other job here",
            "Also report {count} other jobs here",
          )}
          {...form.tick("wholeStop")}
        />
      )}
      <TextField multiline label={t("Note (optional)")} {...form.text("note")} />
    </FormDialog>
  );
}
