// Gives the screens their account's cached reads, outbox and drafts, once they are loaded.

import { QueryClientProvider } from "@tanstack/react-query";
import { plural, t } from "handover-rules/language";
import { createContext, use, useEffect, useState } from "react";
import accountDataFor from "../services/offline/accountData";
import { watchConnection } from "../services/offline/connection";
import { unfinishedIn } from "../services/offline/DraftStore";
import { changesIn } from "../services/offline/entries";
import { releasePhotos, unsentPhotos } from "../services/offline/storedPhotos";
import { useSignOutStep, useUser } from "./SessionContext";

const AccountData = createContext(null);

function unsentWarning(outbox) {
  const count = changesIn(outbox.getSnapshot().queues).length;
  if (count === 0) return null;
  return plural(
    count,
    "{count} change has not been sent. Unsent work stays on this device, and goes only when you sign in here again.",
    "{count} changes have not been sent. Unsent work stays on this device, and goes only when you sign in here again.",
  );
}

function unfinishedWarning(drafts) {
  const titles = unfinishedIn(drafts.getSnapshot()).map(({ about }) => t(about.title));
  if (titles.length === 0) return null;
  return plural(
    titles.length,
    "Signing out deletes {count} unfinished draft, photos included: {titles}. Drafts are listed under Unsent work.",
    "Signing out deletes {count} unfinished drafts, photos included: {titles}. Drafts are listed under Unsent work.",
    { titles: [...new Set(titles)].join(", ") },
  );
}

/** Mount it anew for each account. */
export function AccountDataProvider({ children }) {
  const user = useUser();
  const [data] = useState(() => accountDataFor(user));
  const [ready, setReady] = useState(false);

  useEffect(() => {
    watchConnection();
    data.open().then(() => setReady(true));
    return data.close;
  }, [data]);

  useSignOutStep({ warning: () => unsentWarning(data.outbox) });
  useSignOutStep({
    warning: () => unfinishedWarning(data.drafts),
    async clear() {
      await data.drafts.removeAll();
      await releasePhotos(await unsentPhotos.names());
    },
  });

  return (
    <AccountData value={data}>
      <QueryClientProvider client={data.queryClient}>{ready && children}</QueryClientProvider>
    </AccountData>
  );
}

export const useAccountData = () => use(AccountData);
