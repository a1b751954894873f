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
  const uri = usePhotoUri(photo, full ? "full" : "thumbnail");
  return (
    <View
      accessible
      role="img"
      aria-label={photo && uri === null ? `${label}, not available` : label}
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
      ) : isUndecoded(photo) ? (
        <Text variant="caption" tone="muted" center>
          Shows once sent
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
