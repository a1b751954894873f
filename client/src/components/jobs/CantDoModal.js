// Tells staff why a job cannot be done now. Nobody at home stops the whole unit, so that reason
// can cover its other jobs in the same step.

import { CANT_DO_LABELS } from "handover-rules/defectTerms";
import { noteProblem } from "handover-rules/inputs";
import { countOf } from "handover-rules/wording";
import { useState } from "react";
import useOutbox from "../../hooks/useOutbox";
import { optionsOf } from "../../utils/options";
import { Button, Checkbox, Dialog, Field, FilterPills, Notice, Text, TextField } from "../shared";

const REASONS = optionsOf(CANT_DO_LABELS);
const BLANK = { reason: null, note: "", wholeStop: true, tried: false, failure: null };

export default function CantDoModal({ visible, job, others, onDismiss, onReported }) {
  const { move } = useOutbox();
  const [form, setForm] = useState(BLANK);
  const change = (changed) => setForm((current) => ({ ...current, ...changed }));
  const { reason, note, wholeStop } = form;
  const offerOthers = reason === "noAccess" && others.length > 0;

  async function report() {
    change({ tried: true });
    if (!reason || noteProblem(note)) return;
    const jobs = offerOthers && wholeStop ? [job, ...others] : [job];
    try {
      for (const each of jobs)
        await move(each, "cantDo", { reason, note: note.trim() || undefined });
      setForm(BLANK);
      onReported(jobs);
    } catch (error) {
      change({ failure: error.message });
    }
  }

  return (
    <Dialog
      visible={visible}
      title="Can't do this job"
      onDismiss={onDismiss}
      actions={
        <>
          <Button variant="text" title="Cancel" onPress={onDismiss} />
          <Button title="Tell staff" onPress={report} />
        </>
      }
    >
      <Text tone="muted">Staff are told why. The job stays on your list.</Text>
      <Field label="Reason" error={form.tried && !reason ? "Choose a reason." : null}>
        <FilterPills
          wrap
          label="Reason"
          options={REASONS}
          value={reason}
          onChange={(value) => change({ reason: value })}
        />
      </Field>
      {offerOthers && (
        <Checkbox
          label={`Also report ${countOf(others.length, "other job")} here`}
          checked={wholeStop}
          onChange={(checked) => change({ wholeStop: checked })}
        />
      )}
      <TextField
        multiline
        label="Note (optional)"
        value={note}
        error={noteProblem(note)}
        onChangeText={(text) => change({ note: text })}
      />
      {form.failure ? <Notice tone="danger">{form.failure}</Notice> : null}
    </Dialog>
  );
}
