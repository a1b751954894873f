// A new case's photos, as large as the room allows and never cropped. A tap opens them full screen.

import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import useKeys from "../../services/device/useKeys";
import { spacing } from "../../services/styles/tokens";
import GalleryModal from "../photos/GalleryModal";
import PhotoButton from "../photos/PhotoButton";
import { photoId } from "../photos/photoId";

const SHARE_OF_HEIGHT = { narrow: 0.32, wide: 0.4 };

export default function TriagePhotos({ photos, wide, keysOn }) {
  const [opened, setOpened] = useState(null);
  useKeys({ p: photos.length > 0 && (() => setOpened(0)) }, { enabled: keysOn });
  const room = useWindowDimensions().height * SHARE_OF_HEIGHT[wide ? "wide" : "narrow"];
  const across = Math.min(photos.length === 4 ? 2 : photos.length, wide ? 3 : 2);
  const height = photos.length > across ? room * 0.6 : room;
  return (
    <View testID="triage-photos" style={styles.photos}>
      {photos.map((photo, index) => (
        <View key={photoId(photo)} style={[styles.cell, { width: `${100 / across}%` }]}>
          <PhotoButton
            full
            photo={photo}
            label={`Photo ${index + 1}`}
            contentFit="contain"
            onPress={() => setOpened(index)}
            style={{ height }}
          />
        </View>
      ))}
      <GalleryModal photos={photos} index={opened} onClose={() => setOpened(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
