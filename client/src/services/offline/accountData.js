// What the device holds for the signed-in account: its cached reads and photos, outbox and drafts.

import AsyncStorage from "@react-native-async-storage/async-storage";
import { QueryCache, QueryClient } from "@tanstack/react-query";
import { keepAppFiles } from "../device/appFiles";
import { withLock } from "../device/tabs";
import { clearBulkPlans } from "./bulkPlans";
import { noteFailure, noteServerAnswered } from "./connection";
import DraftStore from "./DraftStore";
import Outbox from "./Outbox";
import { clearPhotoCache, trimPhotoCache } from "./photoCache";
import { clearSavedReads, savedReadsOf } from "./savedReads";
import { sweepStoredPhotos } from "./storedPhotos";

const CACHE_OWNER = "cache-owner";

// Nothing pauses for want of a connection: a read fails and keeps its last copy, and a write
// outside the outbox fails at once.
const newQueryClient = () =>
  new QueryClient({
    queryCache: new QueryCache({ onSuccess: noteServerAnswered, onError: noteFailure }),
    defaultOptions: {
      queries: {
        networkMode: "always",
        refetchOnReconnect: true,
        retry: false,
        staleTime: 15_000,
        gcTime: Infinity,
      },
      mutations: { networkMode: "always" },
    },
  });

/** Empties the caches unless they are this account's. Outboxes stay, each for its own account. */
async function claimCaches(accountId) {
  if ((await AsyncStorage.getItem(CACHE_OWNER)) === accountId) return;
  await Promise.all([clearSavedReads(), clearPhotoCache(), clearBulkPlans()]);
  await AsyncStorage.setItem(CACHE_OWNER, accountId);
}

/**
 * @param {{id: string, role: string}|null} user null when nobody is signed in
 * @returns `open()` resolves once what was saved is loaded; `close()` stops saving and sending
 */
export default function accountDataFor(user) {
  const queryClient = newQueryClient();
  const outbox = user && new Outbox(user, queryClient);
  const drafts = new DraftStore(user?.id);
  let stops = null;

  async function open() {
    const mine = [];
    const isCurrent = () => stops === mine;
    stops = mine;
    // The app works without its caches, so a failure to read or empty them does not stop it.
    await Promise.allSettled([withLock(CACHE_OWNER, () => claimCaches(user?.id ?? "nobody"))]);
    if (!user) return;

    const savedReads = savedReadsOf(queryClient, user.id, isCurrent);
    await Promise.allSettled([savedReads.restore(), outbox.load(), drafts.load()]);
    if (!isCurrent()) return;
    mine.push(savedReads.follow(), outbox.start(), drafts.start());
    Promise.allSettled([sweepStoredPhotos(), trimPhotoCache(), keepAppFiles()]);
  }

  function close() {
    stops?.forEach((stop) => stop());
    stops = null;
  }

  return { accountId: user?.id, queryClient, outbox, drafts, open, close };
}
