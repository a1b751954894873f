// A job that is still to do: start it, photograph the repair, mark it done, and go on to the next.

import { useNavigation } from "@react-navigation/native";
import { plural, t } from "handover-rules/language";
import { mayAct } from "handover-rules/statusFlow";
import { placeOf } from "handover-rules/unitRefs";
import { useEffect, useLayoutEffect, useRef, useState } from "react";
import useOpenJobs from "./useOpenJobs";
import useAnnouncement from "../outbox/useAnnouncement";
import useOutbox from "../../hooks/useOutbox";
import useRepairProof from "./useRepairProof";
import { othersAtStop } from "./jobOrder";
import RefusalNotice from "../outbox/RefusalNotice";
import { PhotoTiles } from "../photos/PhotoPicker";
import { Button, DraftNotice, Screen, TextField, useToast } from "../shared";
import GettingInCard from "../visits/GettingInCard";
import CantDoModal from "./CantDoModal";
import HolderCard from "./HolderCard";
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

export default function JobAtWork({ job, notes, onRefresh }) {
  const navigation = useNavigation();
  const toast = useToast();
  const announce = useAnnouncement();
  const { move } = useOutbox();
  const open = useOpenJobs();
  const [reporting, setReporting] = useState(false);

  const others = othersAtStop(job, open.jobs);
  const doable = others.filter((other) => !other.blockedReason);
  const show = ({ id }) => navigation.setParams({ id });
  const showFailure = (error) => toast(error.message, { tone: "danger" });

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <Button compact variant="onDark" title={t("Can't do")} onPress={() => setReporting(true)} />
      ),
    });
    return () => navigation.setOptions({ headerRight: undefined });
  }, [navigation]);

  function goOn(entries, success) {
    const left = doable.filter(({ id }) => !entries.some(({ defectId }) => defectId === id));
    if (left.length > 0) {
      announce(
        entries,
        success,
        plural(left.length, "{count} more job here.", "{count} more jobs here."),
      );
      show(left[0]);
    } else {
      announce(entries, success, t("That is all for now at {place}.", { place: placeOf(job) }));
      navigation.goBack();
    }
  }

  const proof = useRepairProof(job, (entries) =>
    goOn(entries, t("Case {number} marked done", { number: job.caseNumber })),
  );
  const { photos, note } = proof.values;
  const { scroller, onPhotosLayout } = usePhotosInView(photos.length);

  function onReported(entries) {
    setReporting(false);
    goOn(entries, t("Staff have been told"));
  }

  const start = () => move(job, "start").catch(showFailure);
  const bar = <WorkBar proof={proof} onStart={mayAct("start", "contractor", job) ? start : null} />;

  return (
    <Screen scrollRef={scroller} footer={bar} onRefresh={onRefresh}>
      <RefusalNotice id={job.id} />
      <HolderCard job={job} />
      <JobSummary job={job} notes={notes} showPlace={false} onPhotosLayout={onPhotosLayout}>
        <DraftNotice form={proof} disabled={proof.picking.preparing > 0} />
        <PhotoTiles
          label={t("After photos")}
          photos={photos}
          onChange={proof.photos("photos").onChange}
          picking={proof.picking}
        />
        {photos.length > 0 || note ? (
          <TextField multiline label={t("Note on the repair (optional)")} {...proof.text("note")} />
        ) : null}
      </JobSummary>
      <GettingInCard job={job} others={others} />
      <OtherJobsCard jobs={others} onOpen={show} />
      {reporting && (
        <CantDoModal
          job={job}
          others={doable}
          onDismiss={() => setReporting(false)}
          onReported={onReported}
        />
      )}
    </Screen>
  );
}
