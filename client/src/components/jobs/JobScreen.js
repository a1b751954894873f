// One of the contractor's jobs: to work on, to look back at, or gone.

import { UNREPAIRED_LABELS } from "handover-rules/defectTerms";
import { t } from "handover-rules/language";
import { placeOf } from "handover-rules/unitRefs";
import { useLayoutEffect } from "react";
import useJob from "./useJob";
import { isToDo } from "./jobOrder";
import DraftCard from "../outbox/DraftCard";
import RefusalNotice from "../outbox/RefusalNotice";
import { EmptyState, Loading, Notice, QueryState, Screen } from "../shared";
import HolderCard from "./HolderCard";
import useCrew from "./useCrew";
import JobAtWork from "./JobAtWork";
import JobSummary from "./JobSummary";

function Outcome({ job }) {
  if (job.status === "closed") {
    return (
      <Notice
        tone={UNREPAIRED_LABELS[job.closedHow] ? "neutral" : "success"}
        title={t("This job is closed")}
      >
        {t("There is nothing more to do.")}
      </Notice>
    );
  }
  return (
    <Notice
      icon="clock"
      title={t(job.unitRef ? "Waiting for the owner to confirm" : "Waiting for staff to confirm")}
    >
      {t("If it is sent back, it returns to your list with the reason.")}
    </Notice>
  );
}

function JobView({ id, navigation }) {
  const { query, job, notes } = useJob(id);
  const crew = useCrew();
  const title = job ? placeOf(job) : t("Job");
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  if (job === undefined) {
    return (
      <Screen>
        <QueryState query={query}>{() => <Loading />}</QueryState>
      </Screen>
    );
  }
  if (job && isToDo(job) && !crew.isOverseen(job)) {
    return <JobAtWork job={job} notes={notes} onRefresh={query.refetch} />;
  }
  return (
    <Screen onRefresh={query.refetch}>
      <RefusalNotice id={id} />
      {job ? (
        <>
          {isToDo(job) ? <HolderCard job={job} /> : <Outcome job={job} />}
          <JobSummary job={job} notes={notes} showPlace={false} />
        </>
      ) : (
        <EmptyState
          icon="user-x"
          title={t("This job is not yours now")}
          hint={t("It may have gone to another firm. You need do nothing more on it.")}
          action={{ title: t("Back to jobs"), onPress: () => navigation.goBack() }}
        />
      )}
      <DraftCard name={`done:${id}`} />
    </Screen>
  );
}

export default function JobScreen({ route, navigation }) {
  const { id } = route.params;
  return <JobView key={id} id={id} navigation={navigation} />;
}
