// The day in view, with steps either way and a calendar that shows each day's load.

import { addDays, formatDay } from "handover-rules/dates";
import { countOf } from "handover-rules/wording";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useBookingCounts } from "../../hooks/bookingQueries";
import useHolidays from "../../hooks/useHolidays";
import useToday from "../../hooks/useToday";
import { spacing } from "../../services/styles/tokens";
import { joinDetails } from "../../utils/words";
import DayCalendar from "../calendar/DayCalendar";
import { Button, Card, Dialog, IconButton, Row, Text } from "../shared";

function LoadCalendar({ site: { developmentId, timezone }, date, onChange }) {
  const { data: counts = [] } = useBookingCounts(developmentId);

  function describeDay(day) {
    const count = counts.find((each) => each.date === day)?.count;
    return count ? { caption: `${count} booked`, tone: "primary" } : undefined;
  }
  return (
    <DayCalendar
      allowHolidays
      developmentId={developmentId}
      timezone={timezone}
      value={date}
      onChange={onChange}
      describeDay={describeDay}
    />
  );
}

/** The month stays open beside the list, at desk width. */
export function MonthCard(props) {
  return (
    <Card>
      <LoadCalendar key={props.date.slice(0, 7)} {...props} />
    </Card>
  );
}

export default function DaySwitcher({ site, date, count, onChange }) {
  const [choosing, setChoosing] = useState(false);
  const today = useToday(site.timezone);
  const { data: holidays } = useHolidays(site.developmentId);
  const facts = [
    date === today && "Today",
    holidays?.find((holiday) => holiday.date === date)?.name,
    count !== undefined && countOf(count, "booking"),
  ];

  function choose(day) {
    setChoosing(false);
    onChange(day);
  }

  const title = formatDay(date, "ddd D MMM YYYY");
  return (
    <Card style={styles.card}>
      <Row gap="xs">
        <IconButton
          repeats
          icon="chevron-left"
          label="Previous day"
          onPress={() => onChange(addDays(date, -1))}
        />
        <Button
          variant="text"
          icon="calendar"
          title={title}
          label={`${title}, choose a day`}
          onPress={() => setChoosing(true)}
          style={styles.day}
        />
        <IconButton
          repeats
          icon="chevron-right"
          label="Next day"
          onPress={() => onChange(addDays(date, 1))}
        />
      </Row>
      <Text variant="small" tone="muted" center aria-live="polite">
        {joinDetails(...facts) || " "}
      </Text>
      <Dialog
        visible={choosing}
        dismissOutside
        title="Choose a day"
        onDismiss={() => setChoosing(false)}
        actions={<Button variant="text" title="Today" onPress={() => choose(today)} />}
      >
        <LoadCalendar site={site} date={date} onChange={choose} />
      </Dialog>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: spacing.xs, paddingBottom: spacing.md },
  day: { flex: 1, paddingHorizontal: 0 },
});
