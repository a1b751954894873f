// One case in the list beside the open one.

import { StyleSheet, View } from "react-native";
import { colors, radius, spacing, TOUCH } from "../../services/styles/tokens";
import { titleOf } from "../caseParts/jobWords";
import Photo from "../photos/Photo";
import { Text, Touchable } from "../shared";

export default function SideRow({ defect, about, open, onOpen, children }) {
  return (
    <Touchable
      aria-current={open}
      onPress={() => onOpen(defect.id)}
      style={[styles.row, open && styles.open]}
    >
      <Photo photo={defect.photos[0]} size={TOUCH} style={styles.photo} />
      <View style={styles.words}>
        <Text variant="label" preview={1}>
          {titleOf(defect)}
        </Text>
        <Text variant="caption" tone="muted" preview={1}>
          {about}
        </Text>
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    marginHorizontal: -spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.md,
  },
  open: {
    backgroundColor: colors.primary[50],
    boxShadow: `inset 0 0 0 2px ${colors.primary[600]}`,
  },
  photo: { borderRadius: radius.sm },
  words: { flex: 1, gap: 2 },
});
