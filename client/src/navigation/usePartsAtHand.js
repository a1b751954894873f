// Fetches the rest of the app that a role can open, and keeps it all for use with no signal.

import { useEffect } from "react";
import { useUser } from "../context/SessionContext";
import useIsOnline from "../hooks/useIsOnline";
import useLanguage from "../hooks/useLanguage";
import { keepAppFiles } from "../services/device/appFiles";
import { loadPart } from "../services/device/parts";

const PARTS_OF = {
  owner: ["occasional", "calendar", "gestures"],
  contractor: ["calendar", "gestures"],
  staff: ["owner", "occasional", "calendar", "gestures"],
};

async function fetchAhead(role) {
  await loadPart(role);
  await Promise.all(PARTS_OF[role].map(loadPart));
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
