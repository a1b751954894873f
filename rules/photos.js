// Which of a defect's photos play which part. They come oldest first.

/** The photos that a defect was lodged with, which a correction replaces. */
const isAsLodged = ({ phase, round }) => phase === "before" && round === 1;

/** New photos, given their part. */
const photosIn = (phase, round, photos = []) => photos.map((photo) => ({ ...photo, phase, round }));

/** What a list row shows: the first before photo and the latest round's first after photo. */
function keyPhotos(photos) {
  const afters = photos.filter(({ phase }) => phase === "after");
  const latest = afters.find(({ round }) => round === afters.at(-1).round);
  return [photos.find(({ phase }) => phase === "before"), latest].filter(Boolean);
}

/**
 * The `current` photos with one person's additions and removals: they saw `seenKeys`, and `wanted`
 * these. What others added or removed meanwhile stands. With no `seenKeys`, `wanted` replaces all.
 */
function mergedPhotos(current, wanted, seenKeys) {
  if (!seenKeys) return wanted;
  const among = (photos, { storageKey }) => photos.some((each) => each.storageKey === storageKey);
  const seen = ({ storageKey }) => seenKeys.includes(storageKey);
  return [
    ...wanted.filter((photo) => !seen(photo) || among(current, photo)),
    ...current.filter((photo) => !seen(photo) && !among(wanted, photo)),
  ];
}

module.exports = { isAsLodged, photosIn, keyPhotos, mergedPhotos };
