// The app's language, for the few parts that must redraw the rest when it changes.

import { useSyncExternalStore } from "react";
import { getLanguage, watchLanguage } from "../services/language/languageStore";

export default function useLanguage() {
  return useSyncExternalStore(watchLanguage, getLanguage);
}
