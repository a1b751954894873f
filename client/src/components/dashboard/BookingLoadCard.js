// Bookings on each of the coming days, as bars. The weeks stack on a phone, so that a thumb fits a bar.

import { formatDay } from "handover-rules/dates";
import { countOf } from "handover-rules/wording";
import { StyleSheet, View } from "react-native";
import useHolidays from "../../hooks/useHolidays";
import useOpenTab from "../../hooks/useOpenTab";
import { colors, radius, spacing, TOUCH } from "../../services/styles/tokens";
import { Card, Icon, Row, Text, Touchable } from "../shared";

const WEEK = 7;
const TALLEST_BAR = 96;

function DayBar({ date, count, holiday, busiest, isToday }) {
  const openTab = useOpenTab();
  const weekday = isToday ? "Today" : formatDay(date, "ddd");
  const day = formatDay(date, "D");
  const spoken = [`${weekday} ${day}: ${countOf(count, "booking")}`, holiday];
  const caption = { variant: "caption", maxFontSizeMultiplier: 1.4 };
  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(", ")}
      onPress={() => openTab("Bookings", { date })}
      style={[styles.day, holiday && styles.holiday]}
    >
      <View style={styles.date}>
        <Text {...caption} tone={isToday ? "primary" : "muted"}>
          {weekday}
        </Text>
        <Text {...caption}>{day}</Text>
      </View>
      <View
        style={[
          styles.bar,
          count > 0 && [styles.filled, { height: (count / busiest) * TALLEST_BAR }],
        ]}
      />
      <Text {...caption} tone={count > 0 ? "plain" : "muted"}>
        {count}
      </Text>
      {holiday ? <Icon name="sun" size={16} color={colors.slate[700]} /> : null}
    </Touchable>
  );
}

export default function BookingLoadCard({ developmentId, days }) {
  const { data: holidays = [] } = useHolidays(developmentId);
  const bars = days.map((day) => ({
    ...day,
    holiday: holidays.find(({ date }) => date === day.date)?.name,
  }));
  const counts = days.map(({ count }) => count);
  const total = counts.reduce((sum, count) => sum + count, 0);
  const busiest = Math.max(...counts);

  return (
    <Card
      title={`Bookings, next ${days.length} days`}
      action={
        <Text variant="small" tone="muted">
          {countOf(total, "booking")}
        </Text>
      }
    >
      <View style={styles.weeks}>
        {[bars.slice(0, WEEK), bars.slice(WEEK)].map((week, index) => (
          <View key={index} style={styles.week}>
            {week.map((bar) => (
              <DayBar key={bar.date} {...bar} busiest={busiest} isToday={bar === bars[0]} />
            ))}
          </View>
        ))}
      </View>
      {bars
        .filter(({ holiday }) => holiday)
        .map(({ date, holiday }) => (
          <Row key={date}>
            <Icon name="sun" size={16} color={colors.slate[700]} />
            <Text
              variant="small"
              tone="muted"
              style={styles.legend}
            >{`${formatDay(date, "D MMM")}: ${holiday}`}</Text>
          </Row>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  weeks: {
    flexGrow: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "flex-end",
    rowGap: spacing.md,
    marginHorizontal: -spacing.sm,
  },
  week: { flexDirection: "row", flexGrow: 1, flexShrink: 1, flexBasis: WEEK * TOUCH },
  day: {
    flex: 1,
    alignItems: "center",
    flexDirection: "column-reverse",
    gap: 2,
    paddingVertical: spacing.xs,
    borderRadius: radius.sm,
  },
  date: { alignItems: "center" },
  holiday: { backgroundColor: colors.slate[200] },
  bar: {
    width: "60%",
    minHeight: 3,
    borderTopLeftRadius: spacing.xs,
    borderTopRightRadius: spacing.xs,
    backgroundColor: colors.slate[300],
  },
  filled: { backgroundColor: colors.primary[600] },
  legend: { flex: 1 },
});
