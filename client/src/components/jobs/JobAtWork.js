// A job that is still to do: start it, photograph the repair, mark it done, and go on to the next.

import { useNavigation } from "@react-navigation/native";
import { mayAct } from "handover-rules/statusFlow";
import { placeOf } from "handover-rules/unitRefs";
import { countOf } from "handover-rules/wording";
import { useEffect, useLayoutEffect, useRef, useState } from "react";
import useOpenJobs from "./useOpenJobs";
import useOutbox from "../../hooks/useOutbox";
import useRepairProof from "./useRepairProof";
import { standingRemarkOf } from "../caseParts/jobHistory";
import { othersAtStop } from "./jobOrder";
import RefusalNotice from "../outbox/RefusalNotice";
import { PhotoTiles } from "../photos/PhotoPicker";
import { Button, Screen, TextField, useToast } from "../shared";
import CantDoModal from "./CantDoModal";
import JobSummary from "./JobSummary";
import OtherJobsCard from "./OtherJobsCard";
import WorkBar from "./WorkBar";

/** Scrolls the before and after photos into view together whenever there is a new one to compare. */
function usePhotosInView(count) {
  const scroller = useRef(null);
  const top = useRef(0);
  const seen = useRef(count);
  useEffect(() => {
    if (count > seen.current) scroller.current?.scrollTo({ y: top.current });
    seen.current = count;
  }, [count]);
  return { scroller, onPhotosLayout: ({ nativeEvent }) => (top.current = nativeEvent.layout.y) };
}

export default function JobAtWork({ job, notes, saved, onRefresh }) {
  const navigation = useNavigation();
  const toast = useToast();
  const { move } = useOutbox();
  const proof = useRepairProof(job, saved);
  const open = useOpenJobs();
  const [saving, setSaving] = useState(false);
  const [reporting, setReporting] = useState(false);

  const { scroller, onPhotosLayout } = usePhotosInView(proof.photos.length);

  const others = othersAtStop(job, open.jobs);
  const doable = others.filter(
    (other) => standingRemarkOf(other, open.notes.get(other.id)) !== "cantDo",
  );
  const show = ({ id }) => navigation.setParams({ id });
  const showFailure = (error) => toast(error.message, { tone: "danger" });

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <Button compact variant="onDark" title="Can't do" onPress={() => setReporting(true)} />
      ),
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation]);

  function goOn(news, left) {
    if (left.length > 0) {
      toast(`${news} ${countOf(left.length, "more job")} here.`);
      show(left[0]);
    } else {
      toast(`${news} That is all for now at ${placeOf(job)}.`);
      navigation.goBack();
    }
  }

  async function markDone() {
    setSaving(true);
    const done = await proof.markDone().catch(showFailure);
    setSaving(false);
    if (done) goOn("Marked done.", doable);
  }

  function onReported(jobs) {
    setReporting(false);
    goOn(
      "Staff will be told.",
      doable.filter((other) => !jobs.includes(other)),
    );
  }

  const start = () => move(job, "start").catch(showFailure);
  const bar = (
    <WorkBar
      proof={proof}
      saving={saving}
      onStart={mayAct("start", "contractor", job) ? start : null}
      onMarkDone={markDone}
    />
  );

  return (
    <Screen scrollRef={scroller} footer={bar} onRefresh={onRefresh}>
      <RefusalNotice id={job.id} />
      <JobSummary job={job} notes={notes} showPlace={false} onPhotosLayout={onPhotosLayout}>
        <PhotoTiles
          label="After photos"
          photos={proof.photos}
          onChange={proof.setPhotos}
          picking={proof.picking}
        />
        {proof.photos.length > 0 || proof.note ? (
          <TextField
            multiline
            label="Note on the repair (optional)"
            value={proof.note}
            error={proof.problems.note}
            onChangeText={proof.setNote}
          />
        ) : null}
      </JobSummary>
      <OtherJobsCard jobs={others} onOpen={show} />
      <CantDoModal
        visible={reporting}
        job={job}
        others={doable}
        onDismiss={() => setReporting(false)}
        onReported={onReported}
      />
    </Screen>
  );
}
