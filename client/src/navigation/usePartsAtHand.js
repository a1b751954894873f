// Fetches the rest of the app that a role can open, and keeps it all for use with no signal.

import { useEffect } from "react";
import { useUser } from "../context/SessionContext";
import useIsOnline from "../hooks/useIsOnline";
import useLanguage from "../hooks/useLanguage";
import { keepAppFiles } from "../services/device/appFiles";
import { loadPart } from "../services/device/parts";

/** One at a time, so that on a slow connection what is likelier to be needed comes first. */
async function fetchAhead(role) {
  for (const part of [role, "details", "gestures"]) await loadPart(part);
  await keepAppFiles();
}

export default function usePartsAtHand() {
  const { role } = useUser();
  const online = useIsOnline();
  const language = useLanguage();

  // Again when the connection returns, and for the file of another language.
  useEffect(() => {
    Promise.allSettled([fetchAhead(role)]);
  }, [role, online, language]);
}
