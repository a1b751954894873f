// One photo, the server's or one still on this device. It is a thumbnail unless `full`.
// One with marks is never cropped, so that they all show.

import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { msg, t } from "handover-rules/language";
import MarksOverPhoto from "./MarksOverPhoto";
import usePhotoUri from "./usePhotoUri";
import { isUndecoded } from "../../services/offline/storedPhotos";
import { colors, radius } from "../../services/styles/tokens";
import { Icon, Text } from "../shared";

export default function Photo({
  photo,
  size,
  label = t("Photo"),
  full = false,
  contentFit = "cover",
  onLoad,
  style,
}) {
  const { uri, checking } = usePhotoUri(photo, full ? "full" : "thumbnail");
  const awaited = checking ? t("Checking photo") : isUndecoded(photo) && t("Shows once sent");
  const state = checking
    ? msg("{photo}, being checked")
    : photo && uri === null && msg("{photo}, not available");
  const isMarked = photo?.marks?.length > 0;
  const [proportions, setProportions] = useState(null);

  function loaded(event) {
    if (isMarked) setProportions(event.source);
    onLoad?.(event);
  }

  return (
    <View
      accessible
      role="img"
      aria-label={t(state || (isMarked && msg("{photo}, marked")), { photo: label }) || label}
      style={[styles.frame, size && { width: size, height: size }, style]}
    >
      {uri ? (
        <Image
          key={String(isMarked)}
          source={{ uri }}
          recyclingKey={uri}
          accessibilityLabel=""
          cachePolicy="memory"
          contentFit={isMarked ? "contain" : contentFit}
          draggable={false}
          onLoad={loaded}
          style={StyleSheet.absoluteFill}
        />
      ) : awaited ? (
        <Text variant="caption" tone="muted" center>
          {awaited}
        </Text>
      ) : (
        <Icon name={photo && uri === null ? "cloud-off" : "image"} color={colors.slate[400]} />
      )}
      {isMarked && uri ? <MarksOverPhoto marks={photo.marks} proportions={proportions} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.md,
    backgroundColor: colors.slate[200],
  },
});
