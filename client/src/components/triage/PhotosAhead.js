// Fetches the photos of the cases to come, so that they are there with no signal. The nearest are also
// drawn out of sight, which keeps them in memory, so that each shows at once.

import { StyleSheet, View } from "react-native";
import useSoonAfter from "../../hooks/useSoonAfter";
import { prefetchPhotos } from "../../services/offline/photoCache";
import Photo from "../photos/Photo";
import { photoId } from "../photos/photoId";

const READY_CASES = 2;
const FULL_CASES = 30;

const photosOf = (items) => items.flatMap(({ brief }) => brief.defect.photos);
const twinPhotosOf = (items) =>
  items.flatMap(({ brief }) => brief.twins.flatMap(({ photos }) => photos));

/** `coming` are the items still to decide on, nearest first. */
export default function PhotosAhead({ coming }) {
  useSoonAfter(`${coming[0]?.defect.id} ${coming.length}`, async () => {
    await prefetchPhotos(photosOf(coming.slice(0, FULL_CASES)), { full: true });
    await prefetchPhotos([...photosOf(coming), ...twinPhotosOf(coming)]);
  });
  return (
    <View aria-hidden style={styles.unseen}>
      {photosOf(coming.slice(0, READY_CASES)).map((photo) => (
        <Photo key={photoId(photo)} full photo={photo} size={1} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { position: "absolute", opacity: 0, pointerEvents: "none" },
});
