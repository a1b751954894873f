// A set-up form. What was typed survives a restart until it is saved, and each problem shows
// beside its field once the user has tried to save.

import { useState } from "react";
import useDraft from "../../hooks/useDraft";

const NO_EDITS = {};

/**
 * @param {string} name Names the draft, which holds only the fields that were edited.
 * @param {object} form.initial
 * @param {Function} [form.check] Values to `{ field: sentence | null }`.
 * @param {object} form.change The mutation that saves.
 * @param {Function} [form.toRequest] Values to what `change` takes.
 * @param {Function} [form.onSaved] Gets the reply and the values.
 */
export default function useSetupForm(
  name,
  { initial, check = () => ({}), change, toRequest = (values) => values, onSaved },
) {
  const { draft, setDraft, clearDraft, ready } = useDraft(name, NO_EDITS);
  const [tried, setTried] = useState(false);
  const [touched, setTouched] = useState(false);
  const values = { ...initial, ...draft };
  const problems = check(values);

  function edit(fields) {
    setTouched(true);
    setDraft((edits) => ({ ...edits, ...fields }));
  }

  const stateOf = (field) => ({ value: values[field], error: tried ? problems[field] : null });

  async function submit() {
    setTried(true);
    if (change.isPending || Object.values(problems).some(Boolean)) return;
    // A failure is shown through `error`.
    const saved = await change.mutateAsync(toRequest(values)).then(
      (reply) => ({ reply }),
      () => null,
    );
    if (!saved) return;
    setTried(false);
    clearDraft();
    onSaved?.(saved.reply, values);
  }

  return {
    ready,
    values,
    edit,
    submit,
    /** The form opened on edits from an earlier visit, which could pass for saved values. */
    resumed: !touched && Object.keys(draft).length > 0,
    discard: clearDraft,
    saving: change.isPending,
    error: change.error,
    /** Props for a TextField. */
    text: (field) => ({
      ...stateOf(field),
      onChangeText: (text) => edit({ [field]: text }),
      onSubmitEditing: submit,
    }),
    /** Props for a Select, FilterPills or DateField. */
    choice: (field) => ({ ...stateOf(field), onChange: (value) => edit({ [field]: value }) }),
  };
}
