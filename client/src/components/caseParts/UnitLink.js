// Words that name a unit. For staff they lead to its page; for anyone else, or with no unit, they are plain.

import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { useUser } from "../../context/SessionContext";
import { radius, spacing, tones, TOUCH } from "../../services/styles/tokens";
import { Icon, Text, Touchable } from "../shared";

/** `onLeave` closes the dialog that holds the link. `text` are the props of the words' Text. */
export default function UnitLink({ unitId, onLeave, children, ...text }) {
  const navigation = useNavigation();
  const { role } = useUser();
  if (role !== "staff" || !unitId) return <Text {...text}>{children}</Text>;

  function open() {
    onLeave?.();
    navigation.navigate("UnitHandover", { unitId });
  }

  return (
    <Touchable aria-label={`Open unit ${children}`} onPress={open} style={styles.link}>
      <Text {...text} tone="primary" style={styles.words}>
        {children}
      </Text>
      <Icon name="chevron-right" size={18} color={tones.primary.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: spacing.xs,
    maxWidth: "100%",
    minHeight: TOUCH,
    borderRadius: radius.sm,
  },
  words: { flexShrink: 1, textDecorationLine: "underline" },
});
