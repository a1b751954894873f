// Before and after photos side by side: the first of each large, and the rest under it.

import { useState } from "react";
import { StyleSheet } from "react-native";
import { msg, t } from "handover-rules/language";
import { TOUCH } from "../../services/styles/tokens";
import { photoId } from "./photoId";
import { Row, Stack, Text } from "../shared";
import GalleryModal from "./GalleryModal";
import Photo from "./Photo";
import PhotoButton from "./PhotoButton";

const SIDES = {
  before: {
    title: msg("Before"),
    each: msg("Before photo {number}"),
    none: msg("No before photo yet"),
  },
  after: {
    title: msg("After"),
    each: msg("After photo {number}"),
    none: msg("No after photo yet"),
  },
};

function Side({ phase, photos: [first, ...rest], full, onOpen }) {
  const { title, each, none } = SIDES[phase];
  const propsOf = (photo, index) => ({
    photo,
    label: t(each, { number: index + 1 }),
    onPress: () => onOpen(photo),
  });
  return (
    <Stack gap="xs" style={styles.side}>
      <Text variant="label" tone="muted">
        {t(title)}
      </Text>
      {first ? (
        <PhotoButton {...propsOf(first, 0)} full={full} style={styles.large} />
      ) : (
        <Photo label={t(none)} style={styles.large} />
      )}
      <Row wrap gap="xs">
        {rest.map((photo, index) => (
          <PhotoButton key={photoId(photo)} {...propsOf(photo, index + 1)} size={TOUCH} />
        ))}
      </Row>
    </Stack>
  );
}

export default function BeforeAfter({ before, after, full }) {
  const [opened, setOpened] = useState(null);
  const photos = [...before, ...after];
  const open = (photo) => setOpened(photos.indexOf(photo));
  return (
    <Row top gap="md">
      <Side phase="before" photos={before} full={full} onOpen={open} />
      <Side phase="after" photos={after} full={full} onOpen={open} />
      <GalleryModal photos={photos} index={opened} onClose={() => setOpened(null)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  side: { flex: 1 },
  large: { width: "100%", aspectRatio: 1 },
});
