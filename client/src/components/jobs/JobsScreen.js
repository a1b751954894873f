// The contractor's home: their jobs unit by unit, in the order to visit them.

import { useCallback, useLayoutEffect, useMemo, useRef, useState } from "react";
import useJobList from "./useJobList";
import useJobsAtHand from "./useJobsAtHand";
import useWide from "../../hooks/useWide";
import { VIEWS } from "./jobOrder";
import { EmptyState, ExportButton, Notice, PagedList, Screen } from "../shared";
import JobCard from "./JobCard";
import JobFilters, { NO_FILTERS } from "./JobFilters";
import JobQuestionsCard from "./JobQuestionsCard";
import JobViewBar from "./JobViewBar";
import LeftPhotosNotice from "./LeftPhotosNotice";
import StopHeading from "./StopHeading";

const EMPTY = {
  toDo: {
    icon: "check-circle",
    title: "No jobs to do",
    hint: "New jobs appear here when staff assign them to you.",
  },
  rework: {
    icon: "thumbs-up",
    title: "No rework",
    hint: "A job that is sent back appears here, with the reason.",
  },
  waiting: {
    icon: "clock",
    title: "Nothing is waiting",
    hint: "Jobs you mark done stay here until they are confirmed.",
  },
  closed: { icon: "archive", title: "No closed jobs yet", hint: "Confirmed jobs are kept here." },
};

const kindOf = (row) => (row.jobs ? "stop" : "job");

const exportControl = () => (
  <ExportButton
    compact
    variant="onDark"
    title="Export"
    label="Export schedule"
    path="/exports/schedule.csv"
    filename="schedule.csv"
  />
);

function JobList({ navigation }) {
  const [view, setView] = useState("toDo");
  const [filters, setFilters] = useState(NO_FILTERS);
  const { query, stops, partial, sites, blocks, countOf } = useJobList(view, filters);
  useJobsAtHand();
  useLayoutEffect(() => navigation.setOptions({ headerRight: exportControl }), [navigation]);

  const wide = useWide();
  const list = useRef(null);
  const rows = useMemo(() => stops.flatMap((stop) => [stop, ...stop.jobs]), [stops]);
  const open = useCallback((id) => navigation.navigate("Job", { id }), [navigation]);
  const offerOverdue = view !== "closed";
  const filtered =
    filters.search.trim() || filters.site || filters.block || (offerOverdue && filters.overdue);

  function show(next) {
    setView(next);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  // On a phone the views sit at the foot, where a thumb reaches them from anywhere in a long list.
  const views = <JobViewBar view={view} onChange={show} countOf={countOf} />;

  return (
    <Screen scroll={false} footer={wide ? null : views}>
      <PagedList
        ref={list}
        query={query}
        items={rows}
        getItemType={kindOf}
        renderItem={({ item }) =>
          item.jobs ? (
            <StopHeading jobs={item.jobs} showSite={sites.length > 1} showCount={!partial} />
          ) : (
            <JobCard job={item} onOpen={open} />
          )
        }
        header={
          <>
            {wide && views}
            <JobFilters {...{ filters, sites, blocks, offerOverdue }} onChange={setFilters} />
            <LeftPhotosNotice />
            <JobQuestionsCard onOpen={open} />
            {partial && (
              <Notice icon="download">These are your first jobs. The rest are loading.</Notice>
            )}
          </>
        }
        empty={
          filtered ? (
            <EmptyState
              icon="search"
              title="No jobs match"
              hint={`Nothing under ${VIEWS[view].label} fits this search and these filters.`}
              action={{ title: "Clear filters", onPress: () => setFilters(NO_FILTERS) }}
            />
          ) : (
            <EmptyState {...EMPTY[view]} />
          )
        }
      />
    </Screen>
  );
}

/** Another screen opens the list with no search or filter by passing a new `opened`. */
export default function JobsScreen(props) {
  return <JobList key={props.route.params?.opened} {...props} />;
}
