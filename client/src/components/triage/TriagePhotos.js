// A new case's photos, as large as the room allows and never cropped. A tap opens them full screen.

import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import useKeys from "../../services/device/useKeys";
import { spacing } from "../../services/styles/tokens";
import GalleryModal from "../photos/GalleryModal";
import PhotoButton from "../photos/PhotoButton";
import { photoId } from "../photos/photoId";
import { EmptyState } from "../shared";
import KeyCap from "./KeyCap";

const LEAST_HEIGHT = 120;
const SHARE_OF_HEIGHT = { small: 0.3, large: 0.58 };

export default function TriagePhotos({ photos, large, keysOn, showsKeys }) {
  const [opened, setOpened] = useState(null);
  useKeys({ p: photos.length > 0 && (() => setOpened(0)) }, { enabled: keysOn });
  const room = useWindowDimensions().height * SHARE_OF_HEIGHT[large ? "large" : "small"];
  if (photos.length === 0) return <EmptyState icon="camera-off" title="No photo yet" />;

  // Two photos get more of a tall space one above the other.
  const across = photos.length <= (large ? 2 : 1) ? 1 : 2;
  const rows = Math.ceil(photos.length / across);
  const height = Math.max(room / rows - (rows > 1 ? spacing.xs : 0), LEAST_HEIGHT);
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
      {showsKeys && (
        <View style={styles.key}>
          <KeyCap name="p" />
        </View>
      )}
      <GalleryModal photos={photos} index={opened} onClose={() => setOpened(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: "row", flexWrap: "wrap", margin: -spacing.xs },
  key: { position: "absolute", top: spacing.md, right: spacing.md, pointerEvents: "none" },
  cell: { padding: spacing.xs },
});
