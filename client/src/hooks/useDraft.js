// State that survives a restart. Forms get it through `useForm`.

import { useState, useSyncExternalStore } from "react";
import { useAccountData } from "../context/AccountDataContext";

/**
 * @param {string} name
 * @param {*} initial what `draft` is while there is none
 * @param {string|number} [options.subject] these cases, this round, this booking. A draft that was
 *   left under the same name for another subject is never shown, and the next change replaces it.
 * @param {string} [options.title] lists the draft in Unsent work, with its `detail` and the `route`
 *   that reopens it, and has sign-out warn of it
 * @param {(value: *) => boolean} [options.holdsWork] false while there is too little to list
 */
export default function useDraft(name, initial, { subject, holdsWork, ...about } = {}) {
  const { drafts } = useAccountData();
  const [thisVisit] = useState(() => Symbol(name));

  function read() {
    const found = drafts.getSnapshot().get(name);
    // The first release's drafts name no subject.
    return found && (found.subject ?? subject) === subject ? found : undefined;
  }
  const kept = useSyncExternalStore(drafts.subscribe, read);

  /** Takes a value or an updater, and still works once the screen has closed. */
  function setDraft(change) {
    const { value: before, begunIn } = read() ?? { value: initial, begunIn: thisVisit };
    const value = typeof change === "function" ? change(before) : change;
    if (value === undefined) return drafts.remove(name);
    const listed = about.title && (holdsWork?.(value) ?? true);
    return drafts.write(name, { value, subject, begunIn, ...(listed && { about }) });
  }

  return {
    draft: kept ? kept.value : initial,
    /** It was begun on an earlier visit, and the screen must say so. */
    restored: Boolean(kept) && kept.begunIn !== thisVisit,
    setDraft,
    clearDraft: () => drafts.remove(name),
    ready: true,
  };
}
