// Thumbnails that wrap. A tap opens the gallery.

import { useState } from "react";
import { t } from "handover-rules/language";
import { photoId } from "./photoId";
import { Row } from "../shared";
import GalleryModal from "./GalleryModal";
import PhotoButton from "./PhotoButton";

export default function PhotoStrip({ photos, label = t("Photo"), size = 88 }) {
  const [opened, setOpened] = useState(null);
  return (
    <Row wrap>
      {photos.map((photo, index) => (
        <PhotoButton
          key={photoId(photo)}
          photo={photo}
          size={size}
          label={`${label} ${index + 1}`}
          onPress={() => setOpened(index)}
        />
      ))}
      <GalleryModal photos={photos} index={opened} onClose={() => setOpened(null)} />
    </Row>
  );
}
