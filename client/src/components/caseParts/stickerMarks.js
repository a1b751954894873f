// The chips for a defect's sticker, and for one that came from a checker's list with no photo.

import { msg, t } from "handover-rules/language";

export const stickerMark = ({ sticker }) =>
  sticker ? { label: t("Sticker {number}", { number: sticker }), icon: "tag" } : null;

export const NO_PHOTO_MARK = { label: msg("No photo"), icon: "camera-off" };

/** A buyer is not sent the photos that an earlier owner withheld. */
export const lacksPhoto = ({ photos, fromEarlierOwner }) =>
  Boolean(photos) && !fromEarlierOwner && !photos.some(({ phase }) => phase === "before");
