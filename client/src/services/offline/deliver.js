// Takes one entry to the server: each photo that it does not have yet, and then the action.

import { t } from "handover-rules/language";
import { uploadPhoto } from "../api/media";
import { postLodge, postMove } from "../api/moves";
import { withChange } from "./entries";
import { isSigning, postSigning } from "./signings";
import { unsentPhotos } from "./storedPhotos";

const TRY_AGAIN = [401, 408, 429];

/** Whether the same entry would be refused again, where any other failure may pass. */
export const isRefusal = ({ status, code }) =>
  code === "photoMissing" || (status >= 400 && status < 500 && !TRY_AGAIN.includes(status));

async function upload(localName) {
  const part = await unsentPhotos.formPart(localName);
  if (part) return uploadPhoto(part);
  throw Object.assign(new Error(t("One of its photos is no longer on this device.")), {
    code: "photoMissing",
  });
}

function post({ id, defectId, action, round, fields, photos }) {
  const body = { ...fields, photoKeys: photos?.map((photo) => photo.storageKey) };
  const marked = (photos ?? []).filter(({ marks }) => marks);
  if (marked.length > 0) {
    body.photoMarks = Object.fromEntries(marked.map((photo) => [photo.storageKey, photo.marks]));
  }
  return action === "lodge"
    ? postLodge({ ...body, id })
    : postMove(defectId, { ...body, action, requestId: id, round });
}

const changePhotos = (matches, storageKey) => (entry) => ({
  ...entry,
  photos: entry.photos.map((photo) => (matches(photo) ? { ...photo, storageKey } : photo)),
});

const toUpload = (entry) => entry.photos?.find((photo) => !photo.storageKey);

const markPosted = (entry) =>
  entry.posted || toUpload(entry) ? entry : { ...entry, posted: true };

/**
 * Each step starts from the stored entry, which its author may correct or withdraw meanwhile.
 * @param {() => boolean} now.mayGoOn false once the account has signed out
 * @param {() => boolean} now.isAwaited whether a screen is waiting for the answer
 * @returns {Promise<{entry: object, reply: object}|null>} null when there is nothing left to send
 */
export default async function deliver(store, { id, defectId }, { mayGoOn, isAwaited }) {
  const update = async (change) => {
    const { after } = await store.edit(defectId, (queue) => withChange(queue, id, change));
    return after.find((entry) => entry.id === id);
  };
  const justUploaded = new Set();

  for (;;) {
    const entry = await update(markPosted);
    if (!entry || !mayGoOn()) return null;

    const photo = toUpload(entry);
    if (photo) {
      const storageKey = await upload(photo.localName);
      justUploaded.add(storageKey);
      await update(changePhotos(({ localName }) => localName === photo.localName, storageKey));
      continue;
    }

    try {
      return {
        entry,
        reply: await (isSigning(entry) ? postSigning(entry, isAwaited) : post(entry)),
      };
    } catch (error) {
      const unusable = error.code === "photoUnusable" ? error.data.photoKeys : [];
      const wasSwept = ({ localName, storageKey }) =>
        localName && unusable.includes(storageKey) && !justUploaded.has(storageKey);
      if (!entry.photos?.some(wasSwept)) throw error;
      await update((stored) => ({ ...changePhotos(wasSwept, undefined)(stored), posted: false }));
    }
  }
}
