// Where a contractor can work on one day, unit by unit.

import { addDays, formatDay, formatInstant } from "handover-rules/dates";
import { placeOf } from "handover-rules/unitRefs";
import { countOf } from "handover-rules/wording";
import { useMemo } from "react";
import { StyleSheet } from "react-native";
import { useUser } from "../../context/SessionContext";
import useToday from "../../hooks/useToday";
import { spacing } from "../../services/styles/tokens";
import { joinDetails } from "../../utils/words";
import DueLabel from "../caseParts/DueLabel";
import { Card, EmptyState, FilterPills, PagedList, Row, Screen, Stack, Text } from "../shared";
import AccessChips from "../visits/AccessChips";
import dayPlan from "./dayPlan";
import useOpenJobs from "./useOpenJobs";

function StopCard({ stop: { jobs, visitAt, dueOn }, showSite, onOpen }) {
  const first = jobs.find((job) => visitAt && job.visitAt === visitAt) ?? jobs[0];
  const rooms = [...new Set(jobs.map(({ room }) => room).filter(Boolean))].join(", ");
  return (
    <Card onPress={() => onOpen(first)} style={styles.card}>
      <Row wrap between>
        <Text variant="strong">{placeOf(first)}</Text>
        {visitAt ? (
          <Text variant="strong" tone="primary">
            {formatInstant(visitAt, first.timezone, "h:mm a")}
          </Text>
        ) : null}
      </Row>
      <Text variant="small" tone="muted" preview={2}>
        {joinDetails(showSite && first.developmentName, countOf(jobs.length, "job"), rooms)}
      </Text>
      <Row wrap>
        <DueLabel defect={jobs.find(({ targetDate }) => targetDate === dueOn)} />
        <AccessChips job={first} />
      </Row>
    </Card>
  );
}

const Heading = ({ title, hint }) => (
  <Stack gap="xs" style={styles.heading}>
    <Text variant="heading">{title}</Text>
    {hint ? (
      <Text variant="small" tone="muted">
        {hint}
      </Text>
    ) : null}
  </Stack>
);

const section = (title, hint, stops) =>
  stops.length > 0 ? [{ id: title, title, hint }, ...stops] : [];

function rowsOf({ visits, withKey, toArrange }, day) {
  const others = [
    ...section("Key at the office", "Go at any time.", withKey),
    ...section("No visit set", "Open one to offer its owner times.", toArrange),
  ];
  if (visits.size === 0 && others.length === 0) return [];
  const hint = visits.has(day) ? null : "None is set for this day.";
  return [{ id: "Visits", title: "Visits", hint }, ...(visits.get(day) ?? []), ...others];
}

export default function DayScreen({ route, navigation }) {
  const { memberships } = useUser();
  const today = useToday(memberships[0]?.timezone);
  const { query, jobs } = useOpenJobs();
  const plan = useMemo(() => {
    // A main contractor also reads the jobs of the firms under it, but does not go to them.
    const own = jobs.filter((job) => memberships.some(({ firmId }) => firmId === job.firmId));
    return dayPlan(own, today);
  }, [jobs, memberships, today]);

  const names = { [today]: "Today", [addDays(today, 1)]: "Tomorrow" };
  const days = [...new Set([...Object.keys(names), ...plan.visits.keys()])].sort();
  const day = days.includes(route.params?.date) ? route.params.date : today;
  const rows = useMemo(() => rowsOf(plan, day), [plan, day]);
  const open = ({ id }) => navigation.navigate("Job", { id });

  return (
    <Screen scroll={false}>
      <PagedList
        query={query}
        items={rows}
        getItemType={(row) => (row.jobs ? "stop" : "heading")}
        renderItem={({ item }) =>
          item.jobs ? (
            <StopCard stop={item} showSite={memberships.length > 1} onOpen={open} />
          ) : (
            <Heading title={item.title} hint={item.hint} />
          )
        }
        header={
          <FilterPills
            label="Day"
            value={day}
            options={days.map((each) => ({
              value: each,
              label: names[each] ?? formatDay(each, "ddd D MMM"),
              count: plan.visits.get(each)?.length,
            }))}
            onChange={(date) => navigation.setParams({ date })}
          />
        }
        empty={
          <EmptyState
            icon="calendar"
            title="No unit to go to"
            hint="Your visits, and units whose key is at the office, appear here."
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.xs },
  heading: { paddingTop: spacing.sm },
});
