// A form's photos: square thumbnails with a remove dot, beside tiles for the camera and library.
// Give it `form.photos(field)`. Its `onChange` takes a function from the latest list to the next.

import { t } from "handover-rules/language";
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

const obstacles = () => ({
  cameraDenied: {
    title: t("The camera is turned off for this app"),
    children: t("Choose photos from your library, or allow the camera in your phone’s settings."),
    action: { title: t("Open settings"), onPress: () => Linking.openSettings() },
  },
  pickerStuck: {
    title: t("The camera and library are not answering"),
    children: t("Restart the app to use them again. What you have entered is kept."),
    action: { title: t("Restart the app"), onPress: () => freePicker() },
  },
});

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
      hint={t("{number} of {total} added", { number: photos.length, total: LIMITS.photosPerPhase })}
    >
      <Row wrap top>
        {photos.map((photo, index) => (
          <View key={photoId(photo)}>
            <PhotoButton
              photo={photo}
              size={TILE}
              label={t("Photo {number}", { number: index + 1 })}
              onPress={() => setOpened(index)}
            />
            <Touchable
              aria-label={t("Remove photo {number}", { number: index + 1 })}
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
                title={t("Mark::photo")}
                label={t("Mark photo {number}", { number: index + 1 })}
                onPress={() => setMarkingId(photoId(photo))}
              />
            )}
          </View>
        ))}
        {busy && (
          <View style={[styles.tile, styles.preparing]}>
            <Spinner aria-label={t("Preparing photo")} />
          </View>
        )}
        {!picking.isFull && (
          <>
            <AddTile icon="camera" title={t("Take photo")} onPress={picking.takePhoto} />
            <AddTile icon="image" title={t("Choose photos")} onPress={picking.choosePhotos} />
          </>
        )}
      </Row>
      {picking.obstacle && (
        <Notice tone="warning" icon="camera-off" {...obstacles()[picking.obstacle]} />
      )}
      <GalleryModal photos={photos} index={opened} onClose={() => setOpened(null)} />
      {marking && (
        <MarksModal
          photo={marking}
          name={t("Mark photo {number}", { number: photos.indexOf(marking) + 1 })}
          onChange={(change) => onChange(remarked(marking, change))}
          onClose={() => setMarkingId(null)}
        />
      )}
    </Field>
  );
}

export default function PhotoPicker({ label = t("Photos"), pickerId = label, ...field }) {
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
