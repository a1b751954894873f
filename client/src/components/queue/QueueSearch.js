// The queue's search box. It reports once typing pauses, and follows a search set from elsewhere.

import { LIMITS } from "handover-rules/limits";
import { useEffect, useEffectEvent, useState } from "react";
import useDebounced from "../../hooks/useDebounced";
import { SearchField } from "../shared";

export default function QueueSearch({ value = "", onChange }) {
  const [text, setText] = useState(value);
  const [followed, setFollowed] = useState(value);
  const settled = useDebounced(text.trim());
  if (value !== followed) {
    setFollowed(value);
    if (value !== settled) setText(value);
  }

  // The effect also runs when the screen comes back into view, when `settled` may be behind.
  const report = useEffectEvent((search) => {
    if (search === text.trim() && search !== value) onChange(search || undefined);
  });
  useEffect(() => {
    report(settled);
  }, [settled]);

  return (
    <SearchField
      label="Search by case number, unit or note"
      placeholder="Case, unit or note"
      maxLength={LIMITS.labelLength}
      value={text}
      onChangeText={setText}
    />
  );
}
