// The chips for a defect's sticker, and for one that came from a checker's list with no photo.

export const stickerMark = ({ sticker }) =>
  sticker ? { label: `Sticker ${sticker}`, icon: "tag" } : null;

export const NO_PHOTO_MARK = { label: "No photo", icon: "camera-off" };

/** A buyer is not sent the photos that an earlier owner withheld. */
export const lacksPhoto = ({ photos, fromEarlierOwner }) =>
  Boolean(photos) && !fromEarlierOwner && !photos.some(({ phase }) => phase === "before");
