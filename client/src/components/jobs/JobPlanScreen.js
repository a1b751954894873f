// The plan of a job's unit, with the contractor's own open jobs there.

import { t } from "handover-rules/language";
import { placeOf } from "handover-rules/unitRefs";
import { useLayoutEffect, useMemo } from "react";
import PlanAndList from "../plans/PlanAndList";
import { EmptyState, Loading, QueryState } from "../shared";
import { stopOf } from "./jobOrder";
import useCrew from "./useCrew";
import useJob from "./useJob";
import useOpenJobs from "./useOpenJobs";

export default function JobPlanScreen({ route, navigation }) {
  const { id } = route.params;
  const { query, job } = useJob(id);
  const isOverseen = useCrew().isOverseen(job ?? {});
  const { jobs } = useOpenJobs({ firmId: isOverseen ? job.firmId : undefined });
  const rows = useMemo(
    () => job && [job, ...jobs.filter((each) => each.id !== id && stopOf(each) === stopOf(job))],
    [id, job, jobs],
  );
  const title = job ? placeOf(job) : t("Floor plan");
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  if (job === undefined) return <QueryState query={query}>{() => <Loading />}</QueryState>;
  if (!job) {
    return (
      <EmptyState
        icon="user-x"
        title={t("This job is not yours now")}
        hint={t("Staff may have given it to someone else. You need do nothing more on it.")}
      />
    );
  }
  return (
    <PlanAndList rows={rows} at={id} onOpen={(other) => navigation.popTo("Job", { id: other })} />
  );
}
