// Opens photos over the whole screen.

import { t } from "handover-rules/language";
import { Modal } from "react-native";
import { fromPart, ORIENTATIONS, TapShield } from "../shared";

const PhotoViewer = fromPart("gestures", "PhotoViewer");

/** `index` is the photo to open at, or null while it is closed. */
export default function GalleryModal({ photos, index, onClose }) {
  if (index === null || !photos[index]) return null;
  return (
    <Modal
      visible
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={t("Photos")}
      onRequestClose={onClose}
    >
      <PhotoViewer photos={photos} firstIndex={index} onClose={onClose} />
      <TapShield />
    </Modal>
  );
}
