// Each audit entry in plain words, with the icon and tone of its dot.

import { formatCents } from "handover-rules/clocks";
import { formatDay, formatInstant } from "handover-rules/dates";
import { CANT_DO_LABELS, CLOSED_HOW_LABELS, UNREPAIRED_LABELS } from "handover-rules/defectTerms";
import { ROLE_LABELS } from "../../utils/words";

const CORRECTED_FIELDS = {
  room: "room",
  item: "item",
  locationNote: "note",
  sticker: "sticker",
  severity: "severity",
  block: "block",
  commonArea: "area",
  level: "level",
  pin: "pin",
  photoKeys: "photos",
};

const WORDED = ["room", "item", "commonArea", "locationNote", "sticker", "severity"];

const look = (icon, tone, title) => ({ icon, tone, title });

const withTarget = (title, { targetDate }) =>
  targetDate ? `${title}, with the target ${formatDay(targetDate)}` : title;

const closing = ({ detail }, otherwise) =>
  UNREPAIRED_LABELS[detail.closedHow]
    ? look("minus", "neutral", CLOSED_HOW_LABELS[detail.closedHow])
    : look("check", "success", CLOSED_HOW_LABELS[detail.closedHow] ?? otherwise);

function correction({ detail: { before = {} } }) {
  const fields = Object.keys(CORRECTED_FIELDS).filter((field) => field in before);
  const what = fields.map((field) => CORRECTED_FIELDS[field]).join(", ");
  const earlier = WORDED.filter((field) => before[field]).map(
    (field) => `The ${CORRECTED_FIELDS[field]} was: ${before[field]}`,
  );
  return {
    ...look("edit-2", "neutral", what ? `Corrected: ${what}` : "Details corrected"),
    earlier: earlier.join("\n"),
  };
}

function rejection({ fromStatus, toStatus }) {
  if (fromStatus !== "rejected") return look("x", "danger", "Repair rejected");
  const title =
    toStatus === "lodged" ? "Back with staff to assign again" : "Assigned to the contractor again";
  return look("rotate-ccw", "primary", title);
}

const LOOKS = {
  lodge: () => look("flag", "neutral", "Defect lodged"),
  assign: ({ detail }) =>
    look(
      "user-check",
      "primary",
      withTarget(
        detail.automatic
          ? `Assigned to ${detail.contractorName} at lodgement, as its usual contractor`
          : `Assigned to ${detail.contractorName ?? "a contractor"}`,
        detail,
      ),
    ),
  passOn: ({ detail }) =>
    look("corner-down-right", "primary", `Passed on to ${detail.contractorName ?? "another firm"}`),
  giveTo: ({ detail: { workerName } }) =>
    look("user", "neutral", workerName ? `Given to ${workerName}` : "Left to anyone in the firm"),
  workerLeft: () =>
    look("user-minus", "neutral", "Its worker left the site, and the firm keeps it"),
  addProof: () => look("camera", "accent", "A second worker added photos of the repair"),
  release: () =>
    look("user-x", "warning", "The contractor left the site, so it is to be reassigned"),
  takeBack: () => look("corner-up-left", "neutral", "Taken back, for staff to decide again"),
  start: () => look("tool", "warning", "Work started"),
  markDone: () => look("camera", "accent", "Work marked done"),
  cantDo: ({ detail }) =>
    look("slash", "warning", `Could not be done: ${CANT_DO_LABELS[detail.reason].toLowerCase()}`),
  confirm: (entry) => closing(entry, "Confirmed fixed"),
  reject: rejection,
  withdraw: () => look("corner-up-left", "neutral", CLOSED_HOW_LABELS.withdrawn),
  close: (entry) => closing(entry, CLOSED_HOW_LABELS.staff),
  reopen: ({ detail }) => look("rotate-ccw", "danger", withTarget("Reopened", detail)),
  stillToDo: () => look("clipboard", "warning", "Still outstanding at the joint inspection"),
  chase: ({ fromStatus }) =>
    look("bell", "warning", fromStatus === "done" ? "Reminder sent to confirm" : "Chased"),
  setTarget: ({ detail }) =>
    look("target", "primary", `Target moved to ${formatDay(detail.targetDate)}`),
  recordNotice: ({ detail: { noticeOn, noticeCents } }) =>
    look(
      "file-text",
      "warning",
      `Owner’s notice of ${formatDay(noticeOn)} recorded, with an estimate of ${formatCents(noticeCents)}`,
    ),
  removeNotice: () => look("file-minus", "neutral", "Owner’s notice taken off"),
  setVisit: ({ detail: { visitAt } }, timezone) =>
    look(
      "calendar",
      "primary",
      visitAt ? `Visit set for ${formatInstant(visitAt, timezone)}` : "Visit cancelled",
    ),
  offerVisit: ({ detail: { times, calledOff } }, timezone) => {
    const list = times.map((time) => formatInstant(time, timezone, "D MMM, h:mm a")).join("; ");
    const title = calledOff
      ? `Visit called off, and times offered: ${list}`
      : `Times offered: ${list}`;
    return look("calendar", "neutral", title);
  },
  acceptVisit: ({ detail: { visitAt } }, timezone) =>
    look("calendar", "primary", `Visit agreed for ${formatInstant(visitAt, timezone)}`),
  askOtherTimes: ({ detail: { calledOff } }) =>
    look(
      "calendar",
      "neutral",
      calledOff ? "Visit called off, and other times asked for" : "Other times asked for",
    ),
  correct: correction,
  addPhotos: () => look("camera", "neutral", "Photos of the defect added"),
  reword: () => look("message-square", "neutral", "Note for the contractor changed"),
  rewordText: () => look("message-square", "neutral", "Words for the contractor changed"),
  hideWords: () => look("eye-off", "neutral", "Words hidden from the contractor"),
  uncoverWords: () => look("eye", "neutral", "Words uncovered for the contractor"),
  coverPhoto: () => look("eye-off", "neutral", "Part of a photo was covered for the contractor"),
  uncoverPhoto: () => look("eye", "neutral", "Part of a photo was uncovered for the contractor"),
  withholdPhoto: ({ detail: { withheld } }) =>
    withheld
      ? look("eye-off", "neutral", "A photo was withheld from the contractor")
      : look("eye", "neutral", "A photo was released to the contractor"),
};

/** An installed app can be older than its server, and so meet an action that it does not know. */
export const lookOf = (entry, timezone) =>
  LOOKS[entry.action]?.(entry, timezone) ?? look("circle", "neutral", "Case updated");

/** Only staff are sent names. */
export function bylineOf({ actorRole, actorName, at }, timezone) {
  const who = actorName ? `${actorName} (${actorRole})` : ROLE_LABELS[actorRole];
  return `${who} · ${formatInstant(at, timezone, "D MMM YYYY, h:mm a")}`;
}
