// One of the contractor's jobs: to work on, to look back at, or gone.

import { UNREPAIRED_LABELS } from "handover-rules/defectTerms";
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
import { judgeOf } from "../caseParts/jobWords";

function Outcome({ job }) {
  if (job.status === "closed") {
    return (
      <Notice
        tone={UNREPAIRED_LABELS[job.closedHow] ? "neutral" : "success"}
        title="This job is closed"
      >
        There is nothing more to do.
      </Notice>
    );
  }
  return (
    <Notice icon="clock" title={`Waiting for ${judgeOf(job)} to confirm`}>
      If it is sent back, it returns to your list with the reason.
    </Notice>
  );
}

function JobView({ id, navigation }) {
  const { query, job, notes } = useJob(id);
  const crew = useCrew();
  const title = job ? placeOf(job) : "Job";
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
          title="This job is not yours now"
          hint="It may have gone to another firm. You need do nothing more on it."
          action={{ title: "Back to jobs", onPress: () => navigation.goBack() }}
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
