// Holds the app back at launch until its language is loaded, so that English never flashes past.

import { useEffect, useState } from "react";
import { useUser } from "../../context/SessionContext";
import useIsOnline from "../../hooks/useIsOnline";
import useLanguage from "../../hooks/useLanguage";
import { markPageLanguage } from "../../services/device/pageLanguage";
import { restoreLanguage } from "../../services/language/languageStore";

export default function LanguageGate({ children }) {
  const [settled, setSettled] = useState(false);
  const language = useLanguage();
  const role = useUser()?.role;
  const online = useIsOnline();

  // Again when staff sign out, and when a connection returns after a launch that had to do without.
  useEffect(() => {
    Promise.allSettled([restoreLanguage()]).then(() => setSettled(true));
  }, [role, online]);

  useEffect(() => markPageLanguage(language), [language]);

  return settled && children;
}
