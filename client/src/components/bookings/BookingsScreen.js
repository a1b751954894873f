// Staff's bookings, a day at a time, under whatever needs their attention.

import { formatDay } from "handover-rules/dates";
import { countOf } from "handover-rules/wording";
import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useBookingCounts, useDayBookings, useFlaggedBookings } from "../../hooks/bookingQueries";
import useRefreshBookings from "./useRefreshBookings";
import useToday from "../../hooks/useToday";
import useWide from "../../hooks/useWide";
import { spacing, widths } from "../../services/styles/tokens";
import inDevelopment from "../setup/inDevelopment";
import {
  Button,
  EmptyState,
  ExportButton,
  FilterPills,
  Notice,
  PagedList,
  Row,
  Screen,
  Text,
} from "../shared";
import BookingModal from "./BookingModal";
import BookingRow from "./BookingRow";
import DaySwitcher, { MonthCard } from "./DaySwitcher";
import IncompleteYearNotice from "./IncompleteYearNotice";
import UnitFinder from "./UnitFinder";

function FlaggedNotice({ flagged, onShow }) {
  if (flagged.length === 0) return null;
  const onHolidays = flagged.filter((booking) => booking.holidayName).length;
  const unmarked = flagged.length - onHolidays;
  const tasks = [
    onHolidays > 0 && `Move ${countOf(onHolidays, "booking")} off a holiday.`,
    unmarked > 0 && `Mark ${countOf(unmarked, "past booking")} as attended or no-show.`,
  ];
  return (
    <Notice tone="warning" icon="flag" action={{ title: "Show flagged bookings", onPress: onShow }}>
      {tasks.filter(Boolean).join(" ")}
    </Notice>
  );
}

const DAYS_OFFERED = 14;

const dayOption = ({ date, count }) => ({
  value: date,
  label: formatDay(date, "ddd D MMM"),
  count,
});

function BookingsScreen({ site, route, navigation }) {
  const { developmentId, timezone } = site;
  const today = useToday(timezone);
  const date = route.params?.date ?? today;
  const showFlagged = route.params?.flagged === "true";
  const ofDay = useDayBookings({ developmentId, date });
  const flagged = useFlaggedBookings(developmentId);
  const refresh = useRefreshBookings();
  const [opened, setOpened] = useState(null);
  const query = showFlagged ? flagged : ofDay;
  const wide = useWide();
  const { data: counts = [] } = useBookingCounts(developmentId);
  const coming = counts.filter((day) => day.date >= today).slice(0, DAYS_OFFERED);
  const next = counts.find((day) => day.date > date);
  const showDay = (day) => navigation.setParams({ date: day, flagged: undefined });

  const header = showFlagged ? (
    <Row between wrap>
      <Text variant="heading">Flagged bookings</Text>
      <Button
        compact
        variant="grey"
        title="Back to the day"
        onPress={() => navigation.setParams({ flagged: undefined })}
      />
    </Row>
  ) : (
    <>
      <Row wrap>
        <UnitFinder developmentId={developmentId} />
        <ExportButton
          compact
          title="Export CSV"
          path="/exports/bookings.csv"
          params={{ developmentId }}
          filename="bookings.csv"
        />
      </Row>
      <IncompleteYearNotice
        developmentId={developmentId}
        onOpen={() => navigation.navigate("Holidays")}
      />
      <FlaggedNotice
        flagged={flagged.data ?? []}
        onShow={() => navigation.setParams({ flagged: "true" })}
      />
      <DaySwitcher site={site} date={date} count={ofDay.data?.length} onChange={showDay} />
      {!wide && coming.length > 0 && (
        <FilterPills
          label="Coming days with bookings"
          options={coming.map(dayOption)}
          value={date}
          onChange={showDay}
        />
      )}
    </>
  );

  const empty = showFlagged ? (
    <EmptyState icon="check-circle" title="No bookings are flagged" />
  ) : (
    <EmptyState
      icon="calendar"
      title={`No bookings on ${formatDay(date, "D MMMM")}`}
      {...(next
        ? {
            hint: `The next day with bookings has ${next.count}.`,
            action: {
              title: `Go to ${formatDay(next.date, "ddd D MMM")}`,
              onPress: () => showDay(next.date),
            },
          }
        : {
            hint: "Owners book from the weekly slots that you open.",
            action: { title: "Weekly slots", onPress: () => navigation.navigate("SlotTemplates") },
          })}
    />
  );

  return (
    <Screen scroll={false}>
      <View style={styles.columns}>
        {wide && (
          <ScrollView style={styles.month} contentContainerStyle={styles.monthContent}>
            <MonthCard site={site} date={date} onChange={showDay} />
          </ScrollView>
        )}
        <View style={styles.list}>
          <PagedList
            wide
            query={{ ...query, refetch: refresh }}
            items={query.data ?? []}
            header={header}
            empty={empty}
            renderItem={({ item }) => (
              <BookingRow
                booking={item}
                timezone={timezone}
                withDate={showFlagged}
                onPress={() => setOpened(item)}
              />
            )}
          />
        </View>
      </View>
      {opened && <BookingModal booking={opened} site={site} onDismiss={() => setOpened(null)} />}
    </Screen>
  );
}

export default inDevelopment(BookingsScreen);

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    flexDirection: "row",
    alignSelf: "center",
    width: "100%",
    maxWidth: widths.wide,
  },
  month: { flex: 1, maxWidth: widths.form },
  monthContent: { paddingVertical: spacing.lg, paddingLeft: spacing.lg },
  list: { flex: 1 },
});
