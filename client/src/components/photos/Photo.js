// One photo, the server's or one still on this device. It is a thumbnail unless `full`.

import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import usePhotoUri from "./usePhotoUri";
import { isUndecoded } from "../../services/offline/storedPhotos";
import { colors, radius } from "../../services/styles/tokens";
import { Icon, Text } from "../shared";

export default function Photo({
  photo,
  size,
  label = "Photo",
  full = false,
  contentFit = "cover",
  onLoad,
  style,
}) {
  const { uri, checking } = usePhotoUri(photo, full ? "full" : "thumbnail");
  const awaited = checking ? "Checking photo" : isUndecoded(photo) && "Shows once sent";
  const state = checking ? "being checked" : photo && uri === null && "not available";
  return (
    <View
      accessible
      role="img"
      aria-label={state ? `${label}, ${state}` : label}
      style={[styles.frame, size && { width: size, height: size }, style]}
    >
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessibilityLabel=""
          cachePolicy="memory"
          contentFit={contentFit}
          draggable={false}
          onLoad={onLoad}
          style={StyleSheet.absoluteFill}
        />
      ) : awaited ? (
        <Text variant="caption" tone="muted" center>
          {awaited}
        </Text>
      ) : (
        <Icon name={photo && uri === null ? "cloud-off" : "image"} color={colors.slate[400]} />
      )}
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
