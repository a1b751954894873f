// Gives a batch of photos to the rows whose sticker numbers are in their names.

import { useMutation } from "@tanstack/react-query";
import { t } from "handover-rules/language";
import { LIMITS } from "handover-rules/limits";
import { stickerMatcher } from "handover-rules/stickers";
import { measured, pickNamedPhotos } from "../../../services/device/pickFiles";
import { keepPicture } from "../../../services/offline/pickedPhotos";

/** How many photos are prepared between two saves of the draft. */
const SAVED_EVERY = 10;

const byName = (a, b) => a.fileName.localeCompare(b.fileName, "en", { numeric: true });

function reasonNotToAdd(rows, count) {
  if (rows.length === 0) return t("no row has its number");
  if (rows.length > 1) return t("several rows have its number");
  return count >= LIMITS.photosPerPhase ? t("its row is full") : null;
}

/** `outcome` is `{ added, unused: [{ fileName, reason }] }`. */
export default function usePhotoBatch({ rows, changeRows, setProgress }) {
  const { mutate, data, error } = useMutation({
    async mutationFn() {
      const pictures = (await pickNamedPhotos()).sort(byName);
      if (pictures.length === 0) return null;
      const rowsFor = stickerMatcher(rows);
      const photosOf = new Map(rows.map(({ id, photos }) => [id, photos]));
      const save = () => changeRows((row) => ({ ...row, photos: photosOf.get(row.id) }));
      const unused = [];

      for (const [done, picture] of pictures.entries()) {
        setProgress({ stage: "preparing", done, total: pictures.length });
        const { fileName } = picture;
        const matches = rowsFor(fileName);
        const photos = photosOf.get(matches[0]?.id) ?? [];
        // The same batch chosen twice adds nothing more.
        if (photos.some((photo) => photo.fileName === fileName)) continue;
        let reason = reasonNotToAdd(matches, photos.length);
        if (!reason) {
          await keepPicture(await measured(picture)).then(
            (photo) => photosOf.set(matches[0].id, [...photos, { ...photo, fileName }]),
            ({ message }) => (reason = message),
          );
        }
        if (reason) unused.push({ fileName, reason });
        if (done % SAVED_EVERY === SAVED_EVERY - 1) await save();
      }
      await save();
      return { added: pictures.length - unused.length, unused };
    },
    onSettled: () => setProgress(null),
  });
  return { choose: mutate, outcome: data, error };
}
