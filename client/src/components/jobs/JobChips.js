// What stands out about a job that is still to do: it came back, was chased or is held up.

import { t } from "handover-rules/language";
import { isRework } from "handover-rules/statusFlow";
import { questionMarksOf } from "../caseParts/questionMarks";
import { stickerMark } from "../caseParts/stickerMarks";
import { isToDo } from "./jobOrder";
import { Chip } from "../shared";

export function marksOf(job) {
  const always = [stickerMark(job), ...questionMarksOf(job, "contractor")].filter(Boolean);
  if (!isToDo(job)) return always;
  return [
    ...always,
    isRework(job) && { label: t("Rework"), tone: "danger", icon: "rotate-ccw" },
    job.blockedReason && { label: t("Can't do reported"), tone: "neutral", icon: "slash" },
    job.chasedAt && { label: t("Chased"), tone: "warning", icon: "bell" },
  ].filter(Boolean);
}

export default function JobChips({ job }) {
  return marksOf(job).map((mark) => <Chip key={mark.label} {...mark} />);
}
