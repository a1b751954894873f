// Photos at full size over the whole screen: swipe between them, pinch or double tap to zoom.

import { useRef, useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import Gallery from "react-native-awesome-gallery";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { t } from "handover-rules/language";
import { colors, spacing } from "../../services/styles/tokens";
import { photoId } from "./photoId";
import { joinDetails, PHASE_LABELS } from "../../utils/words";
import { IconButton, Row, Text } from "../shared";
import Photo from "./Photo";

function captionOf({ phase, round }, index, count) {
  const parts = [t(PHASE_LABELS[phase]), round > 1 && t("round {number}", { number: round })]
    .filter(Boolean)
    .join(", ");
  return joinDetails(parts, t("{number} of {total}", { number: index + 1, total: count }));
}

export default function PhotoViewer({ photos, firstIndex, onClose }) {
  const gallery = useRef(null);
  const [chosen, setChosen] = useState(firstIndex);
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const index = Math.min(chosen, photos.length - 1);
  const clearOfEdges = {
    paddingTop: insets.top + spacing.sm,
    paddingLeft: insets.left + spacing.sm,
    paddingRight: insets.right + spacing.sm,
  };

  function step(by) {
    gallery.current.setIndex(index + by);
    setChosen(index + by);
  }

  return (
    // Android gives a modal a window of its own, which needs its own gesture root.
    <GestureHandlerRootView style={styles.backdrop}>
      <Gallery
        ref={gallery}
        data={photos}
        keyExtractor={photoId}
        initialIndex={firstIndex}
        numToRender={3}
        containerDimensions={{ width, height }}
        onIndexChange={setChosen}
        onSwipeToClose={onClose}
        style={styles.backdrop}
        renderItem={({ item, index: position, setImageDimensions }) => (
          <Photo
            full
            photo={item}
            label={captionOf(item, position, photos.length)}
            contentFit="contain"
            onLoad={({ source }) =>
              setImageDimensions({ width: source.width, height: source.height })
            }
            style={[StyleSheet.absoluteFill, styles.photo]}
          />
        )}
      />
      <Row style={[styles.bar, clearOfEdges]}>
        <Text variant="strong" tone="inverse" aria-live="polite" style={styles.caption}>
          {captionOf(photos[index], index, photos.length)}
        </Text>
        <IconButton
          onDark
          repeats
          icon="chevron-left"
          label={t("Previous photo")}
          disabled={index === 0}
          onPress={() => step(-1)}
        />
        <IconButton
          onDark
          repeats
          icon="chevron-right"
          label={t("Next photo")}
          disabled={index === photos.length - 1}
          onPress={() => step(1)}
        />
        <IconButton onDark icon="x" label={t("Close photos")} onPress={onClose} />
      </Row>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, overflow: "hidden", backgroundColor: colors.slate[900] },
  photo: { borderRadius: 0, backgroundColor: colors.slate[900] },
  bar: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    padding: spacing.sm,
    backgroundColor: colors.scrim,
  },
  caption: { flex: 1, paddingLeft: spacing.sm },
});
