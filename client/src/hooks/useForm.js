// The one form hook. It holds only what the user changed, so every other field follows `initial`.
// Problems show once the user has tried to save, and a save that is under way is not begun again.

import { useMutation } from "@tanstack/react-query";
import { useRef, useState } from "react";
import useDraft from "./useDraft";

const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);

const hasAny = (problems) => Object.values(problems).flat().some(Boolean);

/** Gives undefined when nothing differs. */
function differences(fields, initial) {
  const changed = Object.entries(fields).filter(([field, value]) => !isSame(value, initial[field]));
  return changed.length > 0 ? Object.fromEntries(changed) : undefined;
}

function useEdits({ name, ...options } = {}) {
  const { draft, setDraft, restored } = useDraft(name, undefined, options);
  const inMemory = useState();
  return name ? [draft, setDraft, restored] : inMemory;
}

/**
 * @param {object} form.initial
 * @param {Function} [form.check] `(values, way)` to `{ field: sentence | null }`
 * @param {Function} form.save `(values, way)` to a promise. What it throws becomes `error`.
 * @param {Function} [form.onSaved] gets the result of `save`, and the values
 * @param {object} [form.draft] `{ name, …options }`, as `useDraft` takes them. With it, the edits
 *   survive a restart until they are saved. A form with a password has none.
 */
export default function useForm({ initial, check = () => ({}), save, onSaved, draft }) {
  const [edits, setEdits, restored = false] = useEdits(draft);
  const [lastTry, setLastTry] = useState(null);
  const underWay = useRef(false);
  const saving = useMutation({ mutationFn: (work) => work() });

  const values = { ...initial, ...edits };
  const tried = lastTry?.name === draft?.name ? lastTry : null;
  const errors = tried ? check(values, tried.way) : {};

  /** Takes the changed fields, or a function from the latest values to them. */
  function edit(change) {
    if (saving.isError) saving.reset();
    setEdits((before) => {
      const fields = typeof change === "function" ? change({ ...initial, ...before }) : change;
      return differences({ ...before, ...fields }, initial);
    });
  }

  function startAgain() {
    if (saving.isError) saving.reset();
    setLastTry(null);
    setEdits(undefined);
  }

  /** `way` tells apart the buttons of a form that has several, such as "passkey". */
  async function submit(way) {
    if (underWay.current) return;
    setLastTry({ name: draft?.name, way });
    if (hasAny(check(values, way))) return;

    underWay.current = true;
    const [outcome] = await Promise.allSettled([saving.mutateAsync(() => save(values, way))]);
    underWay.current = false;
    if (outcome.status === "rejected") return;
    startAgain();
    onSaved?.(outcome.value, values);
  }

  const stateOf = (field) => ({ value: values[field], error: errors[field] });

  return {
    values,
    errors,
    invalid: hasAny(errors),
    edited: Boolean(edits),
    restored,
    saving: saving.isPending,
    way: tried?.way,
    error: tried && saving.error,
    edit,
    startAgain,
    submit,
    /** Props for a TextField. */
    text: (field) => ({
      ...stateOf(field),
      onChangeText: (text) => edit({ [field]: text }),
      onSubmitEditing: () => submit(),
    }),
    /** Props for a Select, FilterPills, DateField or TimeField. */
    choice: (field) => ({ ...stateOf(field), onChange: (value) => edit({ [field]: value }) }),
    /** Props for a Checkbox. */
    tick: (field) => ({ checked: values[field], onChange: (value) => edit({ [field]: value }) }),
    /** Props for a PhotoPicker. */
    photos: (field) => ({
      pickerId: draft?.name,
      photos: values[field],
      error: errors[field],
      onChange: (update) => edit((latest) => ({ [field]: update(latest[field]) })),
    }),
  };
}
