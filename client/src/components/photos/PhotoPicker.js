// A form's photos: square thumbnails with a remove dot, beside tiles for the camera and library.
// Give it `form.photos(field)`. Its `onChange` takes a function from the latest list to the next.

import { LIMITS } from "handover-rules/limits";
import { useState } from "react";
import { Linking, StyleSheet, View } from "react-native";
import usePhotoPicking from "./usePhotoPicking";
import { freePicker } from "../../services/device/camera";
import { isUndecoded } from "../../services/offline/storedPhotos";
import { useFontScale } from "../../services/styles/textSize";
import { colors, radius, spacing, TOUCH } from "../../services/styles/tokens";
import { photoId } from "./photoId";
import { Button, Field, Icon, Notice, Row, Spinner, Text, Touchable } from "../shared";
import GalleryModal from "./GalleryModal";
import MarksModal from "./MarksModal";
import PhotoButton from "./PhotoButton";

const TILE = 92;

const OBSTACLES = {
  cameraDenied: {
    title: "The camera is turned off for this app",
    children: "Choose photos from your library, or allow the camera in your phone’s settings.",
    action: { title: "Open settings", onPress: () => Linking.openSettings() },
  },
  pickerStuck: {
    title: "The camera and library are not answering",
    children: "Restart the app to use them again. What you have entered is kept.",
    action: { title: "Restart the app", onPress: () => freePicker() },
  },
};

const without = (photo) => (photos) => photos.filter((each) => photoId(each) !== photoId(photo));

const remarked = (photo, change) => (photos) =>
  photos.map((each) =>
    photoId(each) === photoId(photo) ? { ...each, marks: change(each.marks ?? []) } : each,
  );

function AddTile({ icon, title, onPress }) {
  const width = TILE * Math.max(useFontScale(), 1);
  return (
    <Touchable aria-label={title} onPress={onPress} style={[styles.tile, styles.add, { width }]}>
      <Icon name={icon} size={24} color={colors.primary[700]} />
      <Text variant="caption" tone="primary" center style={styles.addTitle}>
        {title}
      </Text>
    </Touchable>
  );
}

/** The picker's face, for a screen that holds `picking` itself to offer the camera elsewhere too. */
export function PhotoTiles({ photos, onChange, picking, label, error, markable }) {
  const [markingId, setMarkingId] = useState(null);
  const marking = photos.find((photo) => photoId(photo) === markingId);
  const [opened, setOpened] = useState(null);
  const busy = picking.preparing > 0;

  return (
    <Field
      label={label}
      error={picking.problem ?? error}
      hint={`${photos.length} of ${LIMITS.photosPerPhase} added`}
    >
      <Row wrap top>
        {photos.map((photo, index) => (
          <View key={photoId(photo)}>
            <PhotoButton
              photo={photo}
              size={TILE}
              label={`Photo ${index + 1}`}
              onPress={() => setOpened(index)}
            />
            <Touchable
              aria-label={`Remove photo ${index + 1}`}
              onPress={() => onChange(without(photo))}
              style={styles.remove}
            >
              <View style={styles.dot}>
                <Icon name="x" size={14} color={colors.white} />
              </View>
            </Touchable>
            {markable && !isUndecoded(photo) && (
              <Button
                compact
                variant="text"
                icon="edit-2"
                title="Mark"
                label={`Mark photo ${index + 1}`}
                onPress={() => setMarkingId(photoId(photo))}
              />
            )}
          </View>
        ))}
        {busy && (
          <View style={[styles.tile, styles.preparing]}>
            <Spinner aria-label="Preparing photo" />
          </View>
        )}
        {!picking.isFull && (
          <>
            <AddTile icon="camera" title="Take photo" onPress={picking.takePhoto} />
            <AddTile icon="image" title="Choose photos" onPress={picking.choosePhotos} />
          </>
        )}
      </Row>
      {picking.obstacle && (
        <Notice tone="warning" icon="camera-off" {...OBSTACLES[picking.obstacle]} />
      )}
      <GalleryModal photos={photos} index={opened} onClose={() => setOpened(null)} />
      {marking && (
        <MarksModal
          photo={marking}
          name={`Mark photo ${photos.indexOf(marking) + 1}`}
          onChange={(change) => onChange(remarked(marking, change))}
          onClose={() => setMarkingId(null)}
        />
      )}
    </Field>
  );
}

export default function PhotoPicker({ label = "Photos", pickerId = label, ...field }) {
  const picking = usePhotoPicking({ ...field, pickerId });
  return <PhotoTiles markable {...field} label={label} picking={picking} />;
}

const styles = StyleSheet.create({
  tile: {
    width: TILE,
    minHeight: TILE,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    borderRadius: radius.md,
  },
  add: {
    borderWidth: 1.5,
    borderStyle: "dashed",
    borderColor: colors.primary[600],
    backgroundColor: colors.primary[50],
  },
  addTitle: { paddingHorizontal: spacing.xs },
  preparing: { backgroundColor: colors.slate[200] },
  remove: {
    position: "absolute",
    top: 0,
    right: 0,
    width: TOUCH,
    height: TOUCH,
    alignItems: "flex-end",
    padding: spacing.xs,
  },
  dot: { padding: 5, borderRadius: radius.pill, backgroundColor: colors.danger[700] },
});
