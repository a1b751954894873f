// What the device holds for the signed-in account: its cached reads and photos, outbox and drafts.

import AsyncStorage from "@react-native-async-storage/async-storage";
import { loadPart } from "../device/parts";
import { withLock } from "../device/tabs";
import { getSession } from "../session/sessionStore";
import { clearBulkPlans } from "./bulkPlans";
import DraftStore from "./DraftStore";
import Outbox from "./Outbox";
import { clearPhotoCache, trimPhotoCache } from "./photoCache";
import newQueryClient from "./queryClient";
import suspectRestoredReads from "./restoredReads";
import { clearSavedReads, savedReadsOf } from "./savedReads";
import { sweepStoredPhotos } from "./storedPhotos";

const CACHE_OWNER = "cache-owner";
/** Weighing thousands of photos would hold up the first screen, whose own wait in the same store. */
const TRIM_AFTER_MS = 10_000;

/** An account that loses a unit or a development counts as a new owner, and starts afresh. */
const cacheOwnerOf = (user) =>
  user ? [user.id, getSession().lastEndedId].filter(Boolean).join(":") : "nobody";

/** Empties the caches unless they are this owner's. Outboxes stay, each for its own account. */
async function claimCaches(owner) {
  if ((await AsyncStorage.getItem(CACHE_OWNER)) === owner) return;
  await Promise.all([clearSavedReads(), clearPhotoCache(), clearBulkPlans()]);
  await AsyncStorage.setItem(CACHE_OWNER, owner);
}

/**
 * @param {{id: string, role: string}|null} user null when nobody is signed in
 * @returns `open()` resolves once what was saved is loaded; `close()` stops saving and sending
 */
export default function accountDataFor(user) {
  const queryClient = newQueryClient();
  const outbox = user && new Outbox(user, queryClient);
  const drafts = new DraftStore(user?.id);
  const cacheOwner = cacheOwnerOf(user);
  let stops = null;
  let afterCrash = null;

  async function open() {
    const mine = [];
    const isCurrent = () => stops === mine;
    stops = mine;
    // The role's screens load meanwhile. If that fails, each says so.
    if (user) Promise.allSettled([loadPart(user.role)]);
    // The app works without its caches, so a failure to read or empty them does not stop it.
    await Promise.allSettled([withLock(CACHE_OWNER, () => claimCaches(cacheOwner))]);
    if (!user) return;

    const savedReads = savedReadsOf(queryClient, cacheOwner, isCurrent);
    await Promise.allSettled([savedReads.restore(), outbox.load(), drafts.load()]);
    if (!isCurrent()) return;
    afterCrash = suspectRestoredReads(queryClient);
    mine.push(savedReads.follow(), outbox.start(), drafts.start());
    Promise.allSettled([sweepStoredPhotos()]);
    const trimming = setTimeout(() => Promise.allSettled([trimPhotoCache()]), TRIM_AFTER_MS);
    mine.push(() => clearTimeout(trimming));
  }

  function close() {
    stops?.forEach((stop) => stop());
    stops = null;
  }

  const setAsideRestoredReads = () => afterCrash?.();

  return { accountId: user?.id, queryClient, outbox, drafts, open, close, setAsideRestoredReads };
}
