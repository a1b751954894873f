// The contractor's list under a view and filters: its stops, and the counts for the view pills.

import { useMemo } from "react";
import { useUser } from "../../context/SessionContext";
import { rowsOf } from "../../services/api/allPages";
import { blocksOf, filterJobs, stopsInWorkOrder, stopsOf, VIEWS } from "./jobOrder";
import useClosedJobs from "./useClosedJobs";
import useCrew from "./useCrew";
import useDebounced from "../../hooks/useDebounced";
import useOpenJobs from "./useOpenJobs";
import useOverseenMatches from "./useOverseenMatches";
import { useTodays } from "../../hooks/useToday";

/** The server searches all closed jobs. Until it answers, or if it cannot, the saved ones serve. */
function useClosedStops(wanted, { site, block, firmId, workerId, search }) {
  const { memberships } = useUser();
  const q = useDebounced(search.trim());
  const developmentId = memberships.find((each) => each.developmentName === site)?.developmentId;
  const { isMain } = useCrew();
  const saved = useClosedJobs();
  const found = useClosedJobs(
    wanted
      ? {
          developmentId,
          block: block ?? undefined,
          firmId: firmId ?? undefined,
          own: (isMain && !firmId && !q) || undefined,
          mine: workerId && true,
          q: q || undefined,
        }
      : {},
  );
  const answered = Boolean(found.query.data);
  const stops = useMemo(
    () =>
      stopsOf(
        answered ? found.jobs : filterJobs(saved.jobs, { site, block, firmId, workerId, search }),
      ),
    [answered, found.jobs, saved.jobs, site, block, firmId, workerId, search],
  );
  return { query: found.query, stops, saved: saved.jobs };
}

export default function useJobList(view, filters) {
  const { memberships } = useUser();
  const today = useTodays(memberships.map((each) => each.timezone));
  const overseen = useCrew().isOverseen(filters) ? filters.firmId : undefined;
  const open = useOpenJobs({ firstPage: true, firmId: overseen });
  const found = useOverseenMatches(filters.firmId || view === "closed" ? "" : filters.search);
  const jobs = useMemo(
    // A job that has just been passed on may be in both.
    () =>
      found.jobs.length > 0
        ? rowsOf([{ jobs: open.jobs }, { jobs: found.jobs }], "jobs")
        : open.jobs,
    [open.jobs, found.jobs],
  );
  const closed = useClosedStops(view === "closed", filters);

  const { site, block, firmId, workerId, overdue, search } = filters;
  const matching = useMemo(
    () => filterJobs(jobs, { site, block, firmId, workerId, overdue, search }, today),
    [jobs, site, block, firmId, workerId, overdue, search, today],
  );
  const stops = useMemo(
    () => stopsInWorkOrder(matching.filter(VIEWS[view].holds)),
    [matching, view],
  );
  const blocks = useMemo(
    () => blocksOf(filterJobs([...open.jobs, ...closed.saved], { site })),
    [open.jobs, closed.saved, site],
  );

  return {
    ...(view === "closed" ? closed : { query: open.query, stops, partial: open.partial }),
    lacksMatches: !found.isWhole,
    blocks,
    sites: [...new Set(memberships.map((each) => each.developmentName))],
    countOf: (name) =>
      name === "closed" || !open.query.data ? null : matching.filter(VIEWS[name].holds).length,
  };
}
