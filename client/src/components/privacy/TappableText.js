// One text, word by word. A word that is shown can be tapped to hide it, and for staff one that is
// hidden can be tapped to uncover it.

import { StyleSheet, View } from "react-native";
import { t } from "handover-rules/language";
import { colors, radius, spacing, tones, TOUCH } from "../../services/styles/tokens";
import { Icon, Text, Touchable } from "../shared";

function Word({ part, chosen, onPress }) {
  const { text, state } = part;
  const willBeHidden = (state === "shown") === chosen;
  const color = willBeHidden ? colors.white : colors.text;
  const style = [styles.word, willBeHidden && styles.hidden, chosen && styles.chosen];
  const content = (
    <>
      {willBeHidden && (
        <Icon name={state === "locked" ? "lock" : "eye-off"} size={14} color={color} />
      )}
      <Text style={[styles.letters, { color }]}>{text}</Text>
    </>
  );
  if (state === "locked") return <View style={style}>{content}</View>;
  return (
    <Touchable
      role="checkbox"
      aria-checked={chosen}
      aria-label={state === "shown" ? t("Hide {word}", { word: text }) : `Uncover ${text}`}
      onPress={onPress}
      style={style}
    >
      {content}
    </Touchable>
  );
}

export default function TappableText({ parts, choices }) {
  return (
    <View style={styles.line}>
      {parts.map((part, at) =>
        part.state === "gap" ? (
          part.text.trim() !== "" && (
            <Text key={at} tone="muted" style={styles.letters}>
              {part.text.trim()}
            </Text>
          )
        ) : (
          <Word
            key={at}
            part={part}
            chosen={choices.isChosen(part)}
            onPress={() => choices.toggle(part)}
          />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.xs },
  word: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    minWidth: TOUCH,
    minHeight: TOUCH,
    maxWidth: "100%",
    paddingHorizontal: spacing.sm,
    borderRadius: radius.sm,
    borderWidth: 2,
    borderColor: "transparent",
    backgroundColor: tones.neutral.soft,
  },
  hidden: { backgroundColor: colors.slate[700] },
  chosen: { borderColor: colors.primary[500] },
  letters: { flexShrink: 1 },
});
