// Form state that survives a restart. Show the form once `ready`; until then `draft` is `initial`.

import { useCallback, useEffect, useRef, useState } from "react";
import { useAccountData } from "../context/AccountDataContext";
import { readDraft, removeDraft, writeDraft } from "../services/offline/drafts";

export default function useDraft(name, initial) {
  const { accountId } = useAccountData();
  const [loaded, setLoaded] = useState(null);
  // Setters read these, so that two changes in one event both count and reach storage at once.
  const latest = useRef(null);
  const latestInitial = useRef(initial);
  useEffect(() => {
    latestInitial.current = initial;
  });

  const show = useCallback(
    (value = latestInitial.current) => {
      latest.current = { name, value };
      setLoaded(latest.current);
    },
    [name],
  );

  useEffect(() => {
    let wanted = true;
    readDraft(accountId, name)
      .catch(() => undefined)
      .then((saved) => wanted && latest.current?.name !== name && show(saved));
    return () => {
      wanted = false;
    };
  }, [accountId, name, show]);

  // A full device cannot keep the draft, but the form still holds it.
  const setDraft = useCallback(
    (change) => {
      const current = latest.current?.name === name ? latest.current.value : latestInitial.current;
      const value = typeof change === "function" ? change(current) : change;
      show(value);
      return writeDraft(accountId, name, value).catch(() => {});
    },
    [accountId, name, show],
  );

  const clearDraft = useCallback(() => {
    show();
    return removeDraft(accountId, name);
  }, [accountId, name, show]);

  const ready = loaded?.name === name;
  return { draft: ready ? loaded.value : initial, setDraft, clearDraft, ready };
}
