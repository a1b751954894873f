// The contractor's home: their jobs unit by unit, in the order to visit them.

import { useCallback, useLayoutEffect, useMemo, useRef, useState } from "react";
import { t } from "handover-rules/language";
import useJobList from "./useJobList";
import useJobsAtHand from "./useJobsAtHand";
import useWide from "../../hooks/useWide";
import { VIEWS } from "./jobOrder";
import { EmptyState, ExportButton, Notice, PagedList, Screen } from "../shared";
import JobCard from "./JobCard";
import JobFilters, { NO_FILTERS } from "./JobFilters";
import JobQuestionsCard from "./JobQuestionsCard";
import JobSelectionBar from "./JobSelectionBar";
import JobViewBar from "./JobViewBar";
import LeftPhotosNotice from "./LeftPhotosNotice";
import StopHeading from "./StopHeading";
import useCrew from "./useCrew";
import useJobSelection from "./useJobSelection";
import useMineOnly from "./useMineOnly";
import WhoseJobs from "./WhoseJobs";

const emptyStates = () => ({
  toDo: {
    icon: "check-circle",
    title: t("No jobs to do"),
    hint: t("New jobs appear here when staff assign them to you."),
  },
  rework: {
    icon: "thumbs-up",
    title: t("No rework"),
    hint: t("A job that is sent back appears here, with the reason."),
  },
  waiting: {
    icon: "clock",
    title: t("Nothing is waiting"),
    hint: t("Jobs you mark done stay here until they are confirmed."),
  },
  closed: {
    icon: "archive",
    title: t("No closed jobs yet"),
    hint: t("Confirmed jobs are kept here."),
  },
});

const noneOfMine = () => ({
  icon: "user",
  title: t("None of these are yours"),
  hint: t("Take one of the firm's jobs, or start it, and it appears here."),
});

const kindOf = (row) => (row.jobs ? "stop" : "job");

const exportControl = () => (
  <ExportButton
    compact
    variant="onDark"
    title={t("Export")}
    label={t("Export schedule")}
    path="/exports/schedule.csv"
    filename="schedule.csv"
  />
);

function JobList({ navigation, route: { params = {} } }) {
  const [view, setView] = useState("toDo");
  const [filters, setFilters] = useState({
    ...NO_FILTERS,
    firmId: params.firmId ?? null,
    overdue: Boolean(params.overdue),
  });
  const crew = useCrew();
  const [mine, setMine] = useMineOnly(crew, params);
  const workerId = mine ? crew.userId : undefined;
  const { query, stops, partial, lacksMatches, sites, blocks, countOf } = useJobList(view, {
    ...filters,
    workerId,
  });
  const selection = useJobSelection(stops);
  useJobsAtHand();
  useLayoutEffect(() => navigation.setOptions({ headerRight: exportControl }), [navigation]);

  const wide = useWide();
  const list = useRef(null);
  const rows = useMemo(() => stops.flatMap((stop) => [stop, ...stop.jobs]), [stops]);
  const open = useCallback((id) => navigation.navigate("Job", { id }), [navigation]);
  const offerOverdue = view !== "closed";
  const filtered =
    filters.search.trim() ||
    filters.site ||
    filters.firmId ||
    filters.block ||
    (offerOverdue && filters.overdue);

  function show(next) {
    setView(next);
    selection.end();
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  // On a phone the views sit at the foot, where a thumb reaches them from anywhere in a long list.
  const views = <JobViewBar view={view} onChange={show} countOf={countOf} />;

  return (
    <Screen
      scroll={false}
      footer={
        selection.active ? (
          <JobSelectionBar {...{ selection, crew, partial }} />
        ) : wide ? null : (
          views
        )
      }
    >
      <PagedList
        ref={list}
        query={query}
        items={rows}
        extraData={selection.ids ?? crew}
        getItemType={kindOf}
        renderItem={({ item }) =>
          item.jobs ? (
            <StopHeading jobs={item.jobs} showSite={sites.length > 1} showCount={!partial} />
          ) : (
            <JobCard
              job={item}
              crew={crew}
              selected={selection.ids?.has(item.id)}
              onOpen={selection.active ? selection.toggle : open}
            />
          )
        }
        header={
          <>
            {wide && views}
            <WhoseJobs crew={crew} mine={mine} onChange={setMine} selection={selection} />
            <JobFilters
              {...{ filters, sites, blocks, offerOverdue }}
              firms={crew.firms.filter(
                ({ id, own }) => !own || (crew.isMain && id === filters.firmId),
              )}
              onChange={setFilters}
            />
            <LeftPhotosNotice />
            <JobQuestionsCard onOpen={open} />
            {lacksMatches && (
              <Notice icon="search">
                {t(
                  "Your firms may have more jobs that match. Choose a firm to search all of its jobs.",
                )}
              </Notice>
            )}
            {partial && (
              <Notice icon="download">
                {t("These are your first jobs. The rest are loading.")}
              </Notice>
            )}
          </>
        }
        empty={
          filtered ? (
            <EmptyState
              icon="search"
              title={t("No jobs match")}
              hint={t("Nothing under {view} fits this search and these filters.", {
                view: t(VIEWS[view].label),
              })}
              action={{ title: t("Clear filters"), onPress: () => setFilters(NO_FILTERS) }}
            />
          ) : mine ? (
            <EmptyState
              {...noneOfMine()}
              action={{ title: t("Show the firm's jobs"), onPress: () => setMine(false) }}
            />
          ) : (
            <EmptyState {...emptyStates()[view]} />
          )
        }
      />
    </Screen>
  );
}

/** Another screen opens the list afresh by passing a new `opened`, and perhaps `firmId` and `overdue`. */
export default function JobsScreen(props) {
  return <JobList key={props.route.params?.opened} {...props} />;
}
