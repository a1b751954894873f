// A unit's list from its preview to its lodging. It is kept as a draft meanwhile, and keeps one
// `requestId`, so that it is lodged once however often it is sent.

import { useMutation, useQueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import pLimit from "p-limit";
import { useState } from "react";
import { msg, t } from "handover-rules/language";
import useDraft from "../../../hooks/useDraft";
import { unitDefectsQuery } from "../../../hooks/useUnitDefects";
import { discardUploads, lodgeRows, previewList } from "../../../services/api/checkerLists";
import { uploadPhoto } from "../../../services/api/media";
import { queryKeys } from "../../../services/api/queryKeys";
import { releasePhotos, unsentPhotos } from "../../../services/offline/storedPhotos";
import { draftRows, photosField, requestRowOf } from "./listRows";

const UPLOADS_AT_ONCE = 2;
const PHOTO_GONE = msg(
  "A photo is no longer available, so it was taken off its row. Lodge the list again.",
);
const ALREADY_LODGED = msg(
  "This list was already lodged, before your last changes. Start again to clear it from here.",
);

export default function useCheckerList({ unitId, unitRef }) {
  const queryClient = useQueryClient();
  const route = { name: "CheckerList", params: { unitId } };
  const about = { title: msg("A checker’s list"), detail: unitRef, route };
  const { draft, setDraft, clearDraft, restored } = useDraft(`checkerList:${unitId}`, null, about);
  const [progress, setProgress] = useState(null);

  /** `change` takes each row and gives it back, changed or not. */
  const changeRows = (change) =>
    setDraft((now) => (now ? { ...now, rows: now.rows.map(change) } : undefined));
  const changePhotos = (change) => changeRows((row) => ({ ...row, photos: change(row.photos) }));

  const reading = useMutation({
    async mutationFn(list) {
      const showSent = (share) =>
        setProgress(share < 1 ? { stage: "sending", share } : { stage: "reading" });
      showSent(typeof list === "string" ? 1 : 0);
      const [{ rows, leftOut }, { defects }] = await Promise.all([
        previewList(unitId, list, showSent),
        queryClient.fetchQuery(unitDefectsQuery(unitId)),
      ]);
      await setDraft({ requestId: randomUUID(), rows: draftRows(rows, unitId, defects), leftOut });
    },
    onSettled: () => setProgress(null),
  });

  /** The rows with every photo on the server. Those that get there stay there if a later one fails. */
  async function uploaded(rows) {
    const waiting = rows.flatMap(({ photos }) => photos).filter(({ storageKey }) => !storageKey);
    const keys = new Map();
    const withKeys = (photos) =>
      photos.map((photo) => ({
        ...photo,
        storageKey: photo.storageKey ?? keys.get(photo.localName),
      }));
    const inTurn = pLimit(UPLOADS_AT_ONCE);
    let failure;

    async function upload({ localName }) {
      if (failure) return;
      setProgress({ stage: "uploading", done: keys.size, total: waiting.length });
      const part = await unsentPhotos.formPart(localName);
      if (!part) {
        changePhotos((photos) => photos.filter((photo) => photo.localName !== localName));
        throw new Error(t(PHOTO_GONE));
      }
      keys.set(localName, await uploadPhoto(part));
    }

    await Promise.all(
      waiting.map((photo) => inTurn(() => upload(photo).catch((error) => (failure ??= error)))),
    );
    if (keys.size > 0) await changePhotos(withKeys);
    if (failure) throw failure;
    return rows.map((row) => ({ ...row, photos: withKeys(row.photos) }));
  }

  function explain(error) {
    if (error.code === "requestIdReused") throw new Error(t(ALREADY_LODGED));
    if (error.code !== "photoUnusable") throw error;
    // The server keeps an unused upload for a month. A photo that is also on the device goes again.
    const isGone = ({ storageKey }) => error.data.photoKeys.includes(storageKey);
    changePhotos((photos) =>
      photos
        .filter((photo) => photo.localName || !isGone(photo))
        .map((photo) => (isGone(photo) ? { ...photo, storageKey: undefined } : photo)),
    );
    throw new Error(t(PHOTO_GONE));
  }

  /** The server keeps those of the list's uploads that a defect has taken. */
  async function forget() {
    await clearDraft();
    discardUploads(photosField(draft.rows, "storageKey"));
    releasePhotos(photosField(draft.rows, "localName")).catch(() => {});
  }

  const lodging = useMutation({
    async mutationFn() {
      const { requestId, receivedOn } = draft;
      const rows = await uploaded(draft.rows.filter(({ skipped }) => !skipped));
      setProgress({ stage: "lodging" });
      return lodgeRows({ requestId, unitId, receivedOn, rows: rows.map(requestRowOf) }).catch(
        explain,
      );
    },
    onSuccess() {
      queryClient.invalidateQueries({ queryKey: queryKeys.defectLists });
      forget();
    },
    onSettled: () => setProgress(null),
  });

  return {
    ...draft,
    restored,
    progress,
    setProgress,
    changeRows,
    setReceivedOn: (receivedOn) => setDraft((now) => ({ ...now, receivedOn })),
    read: reading.mutateAsync,
    lodge: lodging.mutate,
    busy: Boolean(progress) || lodging.isPending,
    error: lodging.error,
    lodged: lodging.data,
    startAgain() {
      lodging.reset();
      return forget();
    },
  };
}
