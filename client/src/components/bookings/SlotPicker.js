// A calendar of the days that have slots, and the chosen day's times.

import { formatDay } from "handover-rules/dates";
import { StyleSheet } from "react-native";
import { plural, t } from "handover-rules/language";
import useToday from "../../hooks/useToday";
import { colors, radius } from "../../services/styles/tokens";
import { timeRange } from "./appointments";
import DayCalendar from "../calendar/DayCalendar";
import { Card, Icon, ListRow, Stack, Text } from "../shared";

function SlotRow({ slot, timezone, chosen, current, onPress }) {
  const free = slot.placesLeft > 0 && !current;
  const places =
    slot.placesLeft > 0
      ? plural(slot.placesLeft, "{count} place left", "{count} places left")
      : t("Full::day");
  return (
    <ListRow
      role="radio"
      aria-checked={chosen}
      disabled={!free}
      title={timeRange(slot, timezone)}
      detail={current ? t("Current booking") : places}
      chevron={false}
      right={free && <Icon name={chosen ? "check-circle" : "circle"} color={colors.primary[700]} />}
      onPress={onPress}
      style={[styles.slot, chosen && styles.chosen, !free && styles.full]}
    />
  );
}

/** `choice` is `{ day, slotId }`. `slots` are in order of time. */
export default function SlotPicker({ unit, slots, currentSlotId, choice, onChoose, onShowTimes }) {
  const today = useToday(unit.timezone);
  const slotsOn = (day) => slots.filter(({ date }) => date === day);
  const times = slotsOn(choice.day);

  function describeDay(day) {
    if (slotsOn(day).length === 0) return { disabled: true };
    const open = slotsOn(day).some((slot) => slot.placesLeft > 0);
    return open
      ? { caption: t("Open::day"), tone: "primary" }
      : { caption: t("Full::day"), disabled: true };
  }

  return (
    <>
      <Card title={t("Choose a day")}>
        <DayCalendar
          developmentId={unit.developmentId}
          timezone={unit.timezone}
          value={times.length > 0 ? choice.day : null}
          onChange={(day) => onChoose({ day, slotId: null })}
          openOn={slots.find((slot) => slot.placesLeft > 0)?.date}
          minDay={today}
          maxDay={slots.at(-1).date}
          describeDay={describeDay}
        />
      </Card>
      {times.length > 0 && (
        <Card key={choice.day} title={t("Choose a time")} onLayout={onShowTimes}>
          <Text tone="muted">{formatDay(choice.day, "dddd D MMMM")}</Text>
          <Stack gap="sm" role="radiogroup" aria-label={t("Time")}>
            {times.map((slot) => (
              <SlotRow
                key={slot.id}
                slot={slot}
                timezone={unit.timezone}
                chosen={slot.id === choice.slotId && slot.placesLeft > 0}
                current={slot.id === currentSlotId}
                onPress={() => onChoose({ day: choice.day, slotId: slot.id })}
              />
            ))}
          </Stack>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  slot: { borderWidth: 1, borderColor: colors.slate[300], borderRadius: radius.md },
  chosen: { borderColor: colors.primary[700], backgroundColor: colors.primary[50] },
  full: { borderColor: colors.slate[100], backgroundColor: colors.slate[100] },
});
