// Where a contractor can work on one day, unit by unit.

import { addDays, formatDay } from "handover-rules/dates";
import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { t } from "handover-rules/language";
import { useUser } from "../../context/SessionContext";
import useToday from "../../hooks/useToday";
import { spacing } from "../../services/styles/tokens";
import { EmptyState, FilterPills, PagedList, Screen, Stack, Text } from "../shared";
import OfferModal from "../visits/OfferModal";
import dayPlan from "./dayPlan";
import DayStopCard from "./DayStopCard";
import useCrew from "./useCrew";
import useMineOnly from "./useMineOnly";
import useOpenJobs from "./useOpenJobs";

const whoseOptions = () => [
  { value: false, label: t("Firm's jobs") },
  { value: true, label: t("My jobs") },
];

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
    ...section(t("Key at the office"), t("Go at any time."), withKey),
    ...section(t("No visit set"), t("These need a time that the owner has agreed."), toArrange),
  ];
  if (visits.size === 0 && others.length === 0) return [];
  const hint = visits.has(day) ? null : t("None is set for this day.");
  return [{ id: "visits", title: t("Visits"), hint }, ...(visits.get(day) ?? []), ...others];
}

export default function DayScreen({ route, navigation }) {
  const { memberships } = useUser();
  const today = useToday(memberships[0]?.timezone);
  const { query, jobs } = useOpenJobs();
  const crew = useCrew();
  const [mine, setMine] = useMineOnly(crew, { opened: route.params?.date });
  const workerId = mine ? crew.userId : undefined;
  const [offering, setOffering] = useState(null);
  const plan = useMemo(() => dayPlan(jobs, today, workerId), [jobs, today, workerId]);

  const names = { [today]: t("Today"), [addDays(today, 1)]: t("Tomorrow") };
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
            <DayStopCard
              onOffer={setOffering}
              stop={item}
              showSite={memberships.length > 1}
              onOpen={open}
            />
          ) : (
            <Heading title={item.title} hint={item.hint} />
          )
        }
        header={
          <>
            <FilterPills
              label={t("Day")}
              value={day}
              options={days.map((each) => ({
                value: each,
                label: names[each] ?? formatDay(each, "ddd D MMM"),
                count: plan.visits.get(each)?.length,
              }))}
              onChange={(date) => navigation.setParams({ date })}
            />
            {!crew.isAlone && (
              <FilterPills
                wrap
                label={t("Whose jobs")}
                options={whoseOptions()}
                value={mine}
                onChange={setMine}
              />
            )}
          </>
        }
        empty={
          <EmptyState
            icon="calendar"
            title={t("No unit to go to")}
            hint={t("Your visits, and units whose key is at the office, appear here.")}
          />
        }
      />
      {offering && <OfferModal arrangement={offering} onDismiss={() => setOffering(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm },
});
