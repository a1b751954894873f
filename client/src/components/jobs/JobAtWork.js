// A job that is still to do: start it, photograph the repair, mark it done, and go on to the next.

import { useNavigation } from "@react-navigation/native";
import { mayAct } from "handover-rules/statusFlow";
import { placeOf } from "handover-rules/unitRefs";
import { countOf } from "handover-rules/wording";
import { useLayoutEffect, useState } from "react";
import useOpenJobs from "../../hooks/useOpenJobs";
import useOutbox from "../../hooks/useOutbox";
import useRepairProof from "../../hooks/useRepairProof";
import { lastRemarkOf } from "../../utils/jobHistory";
import { othersAtStop } from "../../utils/jobOrder";
import RefusalNotice from "../outbox/RefusalNotice";
import { PhotoTiles } from "../photos/PhotoPicker";
import { Button, Screen, TextField, useToast } from "../shared";
import CantDoModal from "./CantDoModal";
import JobSummary from "./JobSummary";
import OtherJobsCard from "./OtherJobsCard";
import WorkBar from "./WorkBar";

export default function JobAtWork({ job, notes, saved, onRefresh }) {
  const navigation = useNavigation();
  const toast = useToast();
  const { move } = useOutbox();
  const proof = useRepairProof(job, saved);
  const open = useOpenJobs();
  const [saving, setSaving] = useState(false);
  const [reporting, setReporting] = useState(false);

  const others = othersAtStop(job, open.jobs);
  const doable = others.filter(
    (other) => lastRemarkOf(other, open.notes.get(other.id)) !== "cantDo",
  );
  const show = ({ id }) => navigation.setParams({ id });
  const showFailure = (error) => toast(error.message, { tone: "danger" });

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <Button compact variant="grey" title="Can't do" onPress={() => setReporting(true)} />
      ),
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation]);

  function goOn(news, left) {
    if (left.length > 0) {
      toast(`${news} ${countOf(left.length, "more job")} here.`);
      show(left[0]);
    } else {
      toast(`${news} That is all for ${placeOf(job)}.`);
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
    <Screen footer={bar} onRefresh={onRefresh}>
      <RefusalNotice id={job.id} />
      <JobSummary job={job} notes={notes} showPlace={false}>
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
