// A thumbnail that can be tapped, marked when it is withheld from the contractor.

import { StyleSheet } from "react-native";
import { t } from "handover-rules/language";
import { spacing } from "../../services/styles/tokens";
import { Chip, Touchable } from "../shared";
import Photo from "./Photo";

export default function PhotoButton({ photo, label, onPress, ...look }) {
  return (
    <Touchable
      aria-label={t(photo.withheld ? "Open {photo}, withheld" : "Open {photo}", {
        photo: label.toLowerCase(),
      })}
      onPress={onPress}
    >
      <Photo photo={photo} label={label} {...look} />
      {photo.withheld && <Chip label={t("Withheld")} tone="warning" style={styles.mark} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  mark: { position: "absolute", bottom: spacing.xs, alignSelf: "center", paddingHorizontal: 6 },
});
