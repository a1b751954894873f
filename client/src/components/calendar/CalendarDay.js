// One rounded cell of the calendar: the day's number over its caption.

import { formatDay } from "handover-rules/dates";
import { t } from "handover-rules/language";
import { StyleSheet, View } from "react-native";
import { colors, radius, tones } from "../../services/styles/tokens";
import { Text, Touchable } from "../shared";

function lookOf({ selected, holiday, disabled, tone }) {
  if (selected) return { backgroundColor: colors.primary[700], color: colors.white };
  if (holiday) return { backgroundColor: colors.slate[200], color: colors.muted };
  if (disabled) return { color: colors.slate[500] };
  if (tone) return { backgroundColor: tones[tone].soft, color: tones[tone].text };
  return { backgroundColor: colors.slate[50], color: colors.text };
}

export default function CalendarDay({ day, caption, today, onPress, ...state }) {
  const { backgroundColor, color } = lookOf(state);
  const name = [formatDay(day, "dddd D MMMM YYYY"), caption, state.selected && t("selected")];
  return (
    <View style={styles.cell}>
      {/* The words lie over the button, since its spoken name puts the date between them. */}
      <Touchable
        aria-label={name.filter(Boolean).join(", ")}
        disabled={state.disabled}
        onPress={onPress}
        style={[StyleSheet.absoluteFill, styles.button, { backgroundColor }, today && styles.today]}
      />
      <View aria-hidden style={styles.words}>
        <Text
          variant={state.disabled ? "body" : "strong"}
          maxFontSizeMultiplier={1.6}
          style={{ color }}
        >
          {Number(day.slice(8))}
        </Text>
        {caption ? (
          <Text
            variant="caption"
            center
            preview={state.holiday ? 2 : undefined}
            maxFontSizeMultiplier={1.2}
            style={[styles.caption, { color }]}
          >
            {caption}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    alignSelf: "stretch",
    justifyContent: "center",
    minHeight: 50,
    marginHorizontal: 1,
  },
  button: { borderRadius: radius.sm },
  words: { alignItems: "center", pointerEvents: "none" },
  today: { borderWidth: 1, borderColor: colors.primary[600] },
  caption: { maxWidth: "100%", fontSize: 10, lineHeight: 14 },
});
