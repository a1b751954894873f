// Brings an account in step with the app's language: its mails, and what the server has worded.

import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import useIsOnline from "../../hooks/useIsOnline";
import useLanguage from "../../hooks/useLanguage";
import { updateAccount } from "../../services/api/account";
import { isWantedLanguage } from "../../services/language/languageStore";
import { getSession, updateUser } from "../../services/session/sessionStore";

export default function useAccountLanguage() {
  const language = useLanguage();
  const online = useIsOnline();
  const queryClient = useQueryClient();
  const lastSeen = useRef(language);

  useEffect(() => {
    const { user } = getSession();
    if (!user || user.role === "staff" || !online) return;
    if (isWantedLanguage(language) && language !== (user.language ?? "en")) {
      // If it fails, the next launch or connection tries again.
      Promise.allSettled([updateAccount({ language }).then(updateUser)]);
    }
    if (lastSeen.current !== language) {
      lastSeen.current = language;
      queryClient.invalidateQueries();
    }
  }, [language, online, queryClient]);
}
