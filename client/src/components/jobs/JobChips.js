// What stands out about a job that is still to do: it came back, was chased or is held up.

import { isRework } from "handover-rules/statusFlow";
import { standingRemarkOf } from "../caseParts/jobHistory";
import { isToDo } from "./jobOrder";
import { Chip } from "../shared";

const REMARKS = {
  cantDo: { label: "Can't do reported", tone: "neutral", icon: "slash" },
  chase: { label: "Chased", tone: "warning", icon: "bell" },
};

export function marksOf(job, notes) {
  if (!isToDo(job)) return [];
  return [
    isRework(job) && { label: "Rework", tone: "danger", icon: "rotate-ccw" },
    REMARKS[standingRemarkOf(job, notes)],
  ].filter(Boolean);
}

export default function JobChips({ job, notes }) {
  return marksOf(job, notes).map((mark) => <Chip key={mark.label} {...mark} />);
}
