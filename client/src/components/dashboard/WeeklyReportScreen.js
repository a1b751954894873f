// Any week's figures as they stood at its end, to read, print or have by mail.

import { useMutation } from "@tanstack/react-query";
import { addDays, formatDay } from "handover-rules/dates";
import { isDay, WEEK_DAYS, weekLabel } from "handover-rules/weeks";
import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { useMembership } from "../../context/SessionContext";
import useToday from "../../hooks/useToday";
import { PRINT_LABEL, printPdf } from "../../services/device/print";
import DateField from "../calendar/DateField";
import inDevelopment from "../setup/inDevelopment";
import { Button, ErrorNotice, IconButton, QueryState, Row, Screen, Stack, Text } from "../shared";
import { Breakdown, Lateness, useFigures } from "./ReportCharts";
import TrendCard from "./TrendCard";
import { useWeeklyReport } from "./useWeeklyReport";
import WeeklyMailCard from "./WeeklyMailCard";
import weeklyReportHtml from "./weeklyReportHtml";

function WeekPicker({ weekEnding, today, onChange }) {
  return (
    <Row gap="xs" style={styles.picker}>
      <IconButton
        repeats
        icon="chevron-left"
        label="The week before"
        onPress={() => onChange(addDays(weekEnding, -WEEK_DAYS))}
      />
      <DateField
        label="Week ending"
        value={weekEnding}
        maxDay={today}
        allowHolidays
        onChange={onChange}
        style={styles.day}
      />
      <IconButton
        repeats
        icon="chevron-right"
        label="The week after"
        disabled={weekEnding === today}
        onPress={() => onChange(addDays(weekEnding, WEEK_DAYS))}
      />
    </Row>
  );
}

function Report({ report, today, isOutdated }) {
  const figures = useFigures(report, today);
  const { weekEnding } = report;
  return (
    <Stack gap="lg" aria-busy={isOutdated} style={isOutdated && styles.outdated}>
      <Text variant="small" tone="muted">
        {weekEnding < today
          ? `As it stood at the end of ${formatDay(weekEnding, "dddd D MMMM YYYY")}. Later changes do not alter it.`
          : "As it stands now. It can change until midnight."}
      </Text>
      <TrendCard
        key={weekEnding}
        report={report}
        weeks={figures.weeks}
        period={weekLabel(weekEnding)}
      />
      <Lateness figures={figures} />
      <Breakdown figures={figures} />
    </Stack>
  );
}

function WeeklyReport({ site, route, navigation }) {
  const today = useToday(site.timezone);
  const asked = route.params?.weekEnding;
  const pastWeek = isDay(asked) && asked < today ? asked : undefined;
  const query = useWeeklyReport(site.developmentId, pastWeek);
  const printing = useMutation({
    networkMode: "always",
    mutationFn: () =>
      printPdf({
        html: weeklyReportHtml({ report: query.data, site, today, madeAt: new Date() }),
        filename: `weekly-report-${query.data.weekEnding}.pdf`,
      }),
  });
  // Offline, another week's figures must not stand in for the one that was asked for.
  const isStuck = query.isPlaceholderData && query.fetchStatus !== "fetching";

  return (
    <Screen wide onRefresh={query.refetch}>
      <Row wrap between gap="md" style={styles.bar}>
        <WeekPicker
          weekEnding={pastWeek ?? today}
          today={today}
          onChange={(day) => navigation.setParams({ weekEnding: day < today ? day : undefined })}
        />
        <Button
          icon="printer"
          title={PRINT_LABEL}
          disabled={!query.data || query.isPlaceholderData}
          loading={printing.isPending}
          onPress={() => printing.mutate()}
          style={styles.print}
        />
      </Row>
      <ErrorNotice error={printing.error} />
      <QueryState query={isStuck ? { ...query, data: undefined } : query}>
        {(report) => <Report report={report} today={today} isOutdated={query.isPlaceholderData} />}
      </QueryState>
      <WeeklyMailCard developmentId={site.developmentId} />
    </Screen>
  );
}

const WeeklyReportInDevelopment = inDevelopment(WeeklyReport);

/** A mail's link names its development, which may not be the one in view. */
export default function WeeklyReportScreen(props) {
  const { route, navigation } = props;
  const { memberships, select } = useMembership();
  const linked = memberships.find((each) => each.developmentId === route.params?.developmentId);
  useEffect(() => {
    if (!linked) return;
    select(linked.id);
    navigation.setParams({ developmentId: undefined });
  }, [linked, select, navigation]);
  return linked ? null : <WeeklyReportInDevelopment {...props} />;
}

const styles = StyleSheet.create({
  bar: { alignItems: "flex-end" },
  picker: { flexGrow: 1, flexShrink: 1, flexBasis: 300, maxWidth: 400, alignItems: "flex-end" },
  day: { flex: 1 },
  print: { flexGrow: 1, flexShrink: 1, maxWidth: 400 },
  outdated: { opacity: 0.5 },
});
