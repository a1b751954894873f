// The drafts that hold work which the user has not finished.

import { useMemo, useSyncExternalStore } from "react";
import { useAccountData } from "../../context/AccountDataContext";
import { unfinishedIn } from "../../services/offline/DraftStore";

export default function useUnfinished() {
  const { drafts } = useAccountData();
  const all = useSyncExternalStore(drafts.subscribe, drafts.getSnapshot);
  return useMemo(() => unfinishedIn(all), [all]);
}
