// The app's one calendar. Public holidays are greyed, captioned and named in full below it.
// `describeDay(day)` may give `{ caption, disabled, tone }` for any other day.

import { addDays, formatDay } from "handover-rules/dates";
import { t } from "handover-rules/language";
import { createContext, use, useState } from "react";
import { StyleSheet, View } from "react-native";
import useHolidays from "../../hooks/useHolidays";
import useToday from "../../hooks/useToday";
import { colors, spacing } from "../../services/styles/tokens";
import CalendarDay from "./CalendarDay";
import { fromPart, IconButton, Row, Stack, Text } from "../shared";

const Calendar = fromPart("details", "Calendar");

const A_MONDAY = "2024-01-01";
const A_WEEK = Array.from({ length: 7 }, (_, days) => addDays(A_MONDAY, days));
const THEME = { calendarBackground: colors.card, weekVerticalMargin: 1 };

const monthOf = (day) => day.slice(0, 7);

function shiftMonth(month, by) {
  const [year, number] = month.split("-").map(Number);
  return monthOf(new Date(Date.UTC(year, number - 1 + by)).toISOString());
}

// The library memoises its cells, so they read their state from a context.
const DayProps = createContext(null);
const Cell = ({ date }) => <CalendarDay {...use(DayProps)(date.dateString)} />;
const NoHeader = () => null;

export default function DayCalendar({
  developmentId,
  timezone,
  value,
  onChange,
  minDay,
  maxDay,
  openOn,
  describeDay,
  allowHolidays,
}) {
  const today = useToday(timezone);
  const { data: holidays = [] } = useHolidays(developmentId);
  const [turnedTo, setTurnedTo] = useState(null);
  const month = turnedTo ?? monthOf(value ?? openOn ?? (minDay > today ? minDay : today));
  const monthHolidays = holidays.filter(({ date }) => monthOf(date) === month);

  function propsOf(day) {
    const holiday = monthHolidays.find(({ date }) => date === day);
    const { caption, tone, disabled } = describeDay?.(day) ?? {};
    const outside = day < minDay || day > maxDay;
    return {
      day,
      tone,
      caption: holiday?.name ?? caption,
      holiday: Boolean(holiday),
      today: day === today,
      selected: day === value,
      disabled: Boolean(outside || disabled || (holiday && !allowHolidays)),
      onPress: () => onChange(day),
    };
  }

  return (
    <Stack gap="xs">
      <Row between>
        <IconButton
          repeats
          icon="chevron-left"
          label={t("Previous month")}
          disabled={Boolean(minDay) && month <= monthOf(minDay)}
          onPress={() => setTurnedTo(shiftMonth(month, -1))}
        />
        <Text variant="strong" aria-live="polite">
          {formatDay(`${month}-01`, "MMMM YYYY")}
        </Text>
        <IconButton
          repeats
          icon="chevron-right"
          label={t("Next month")}
          disabled={Boolean(maxDay) && month >= monthOf(maxDay)}
          onPress={() => setTurnedTo(shiftMonth(month, 1))}
        />
      </Row>
      <View style={styles.grid}>
        <View aria-hidden style={styles.weekdays}>
          {A_WEEK.map((day) => (
            <Text
              key={day}
              variant="caption"
              tone="muted"
              center
              maxFontSizeMultiplier={1.4}
              style={styles.weekday}
            >
              {formatDay(day, "ddd")}
            </Text>
          ))}
        </View>
        <DayProps value={propsOf}>
          <Calendar
            key={month}
            current={`${month}-15`}
            firstDay={1}
            hideExtraDays
            customHeader={NoHeader}
            dayComponent={Cell}
            theme={THEME}
            style={styles.calendar}
          />
        </DayProps>
      </View>
      {monthHolidays.map(({ date, name }) => (
        <Row key={`${date} ${name}`}>
          <View style={styles.swatch} />
          <Text variant="small" tone="muted" style={styles.holiday}>
            {`${formatDay(date, "D MMM")}: ${name}`}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -spacing.sm },
  weekdays: { flexDirection: "row", paddingBottom: spacing.xs },
  weekday: { flex: 1 },
  calendar: { paddingLeft: 0, paddingRight: 0 },
  swatch: { width: 14, height: 14, borderRadius: spacing.xs, backgroundColor: colors.slate[300] },
  holiday: { flex: 1 },
});
