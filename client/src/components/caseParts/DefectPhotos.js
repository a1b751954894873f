// The defect's photos at a size to find the spot by. A tap opens them full screen.

import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "handover-rules/language";
import { photoId } from "../photos/photoId";
import GalleryModal from "../photos/GalleryModal";
import PhotoButton from "../photos/PhotoButton";
import { Row, Text } from "../shared";

export default function DefectPhotos({ photos }) {
  const [opened, setOpened] = useState(null);
  if (photos.length === 0)
    return <Text tone="muted">{t("No photo of this defect is shared.")}</Text>;

  const alone = photos.length === 1;
  const few = photos.length <= 2;
  return (
    <Row wrap>
      {photos.map((photo, index) => (
        <View key={photoId(photo)} style={few ? styles.share : styles.third}>
          <PhotoButton
            photo={photo}
            label={t("Before photo {number}", { number: index + 1 })}
            onPress={() => setOpened(index)}
            full={few}
            contentFit={alone ? "contain" : "cover"}
            style={alone ? styles.wide : styles.square}
          />
        </View>
      ))}
      <GalleryModal photos={photos} index={opened} onClose={() => setOpened(null)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  share: { flex: 1 },
  third: { width: "31%" },
  wide: { width: "100%", aspectRatio: 16 / 9, maxHeight: 260 },
  square: { width: "100%", aspectRatio: 1, maxHeight: 220 },
});
