// Each audit entry in plain words, with the icon and tone of its dot.

import { formatCents } from "handover-rules/clocks";
import { formatDay, formatInstant } from "handover-rules/dates";
import { CLOSED_HOW_LABELS, UNREPAIRED_LABELS } from "handover-rules/defectTerms";
import { msg, t, term } from "handover-rules/language";
import { ROLE_LABELS } from "../../utils/words";

const CORRECTED_FIELDS = {
  room: msg("room::field"),
  item: msg("item::field"),
  locationNote: msg("note::field"),
  sticker: msg("sticker::field"),
  severity: msg("severity::field"),
  block: msg("block::field"),
  commonArea: msg("area::field"),
  level: msg("level::field"),
  pin: msg("pin::field"),
  photoKeys: msg("photos::field"),
};

const EARLIER_WORDS = {
  room: (room) => t("The room was: {value}", { value: term(room) }),
  item: (item) => t("The item was: {value}", { value: term(item) }),
  commonArea: (value) => t("The area was: {value}", { value }),
  locationNote: (value) => t("The note was: {value}", { value }),
  sticker: (value) => t("The sticker was: {value}", { value }),
  severity: (severity) => t(EARLIER_SEVERITIES[severity]),
};

const EARLIER_SEVERITIES = {
  low: msg("The severity was: low"),
  medium: msg("The severity was: medium"),
  high: msg("The severity was: high"),
};

const NOT_DONE = {
  noAccess: msg("Could not be done: no access"),
  wrongTrade: msg("Could not be done: wrong trade"),
  waitingForParts: msg("Could not be done: waiting for parts"),
  withinTolerance: msg("Could not be done: within tolerance"),
  cannotFind: msg("Could not be done: cannot find it"),
};

const ACTORS = {
  owner: msg("{name} (owner)"),
  staff: msg("{name} (staff)"),
  contractor: msg("{name} (contractor)"),
};

const look = (icon, tone, title) => ({ icon, tone, title });

function assignment({ automatic, contractorName: firm, targetDate }) {
  const values = { firm, date: targetDate && formatDay(targetDate) };
  if (automatic) {
    return t(
      targetDate
        ? "Assigned to {firm} at lodgement, as its usual contractor, with the target {date}"
        : "Assigned to {firm} at lodgement, as its usual contractor",
      values,
    );
  }
  if (firm)
    return t(
      targetDate ? "Assigned to {firm}, with the target {date}" : "Assigned to {firm}",
      values,
    );
  return t(
    targetDate ? "Assigned to a contractor, with the target {date}" : "Assigned to a contractor",
    values,
  );
}

const reopening = ({ targetDate }) =>
  targetDate
    ? t("Reopened, with the target {date}", { date: formatDay(targetDate) })
    : t("Reopened");

const closing = ({ detail }, otherwise) =>
  UNREPAIRED_LABELS[detail.closedHow]
    ? look("minus", "neutral", t(CLOSED_HOW_LABELS[detail.closedHow]))
    : look("check", "success", t(CLOSED_HOW_LABELS[detail.closedHow]) ?? otherwise);

function correction({ detail: { before = {} } }) {
  const fields = Object.keys(CORRECTED_FIELDS).filter((field) => field in before);
  const what = fields.map((field) => t(CORRECTED_FIELDS[field])).join(", ");
  const earlier = Object.entries(EARLIER_WORDS)
    .filter(([field]) => before[field])
    .map(([field, say]) => say(before[field]));
  return {
    ...look(
      "edit-2",
      "neutral",
      what ? t("Corrected: {fields}", { fields: what }) : t("Details corrected"),
    ),
    earlier: earlier.join("\n"),
  };
}

function rejection({ fromStatus, toStatus }) {
  if (fromStatus !== "rejected") return look("x", "danger", t("Repair rejected"));
  const title =
    toStatus === "lodged"
      ? t("Back with staff to assign again")
      : t("Assigned to the contractor again");
  return look("rotate-ccw", "primary", title);
}

const LOOKS = {
  lodge: () => look("flag", "neutral", t("Defect lodged")),
  assign: ({ detail }) => look("user-check", "primary", assignment(detail)),
  passOn: ({ detail }) =>
    look(
      "corner-down-right",
      "primary",
      detail.contractorName
        ? t("Passed on to {firm}", { firm: detail.contractorName })
        : t("Passed on to another firm"),
    ),
  giveTo: ({ detail: { workerName } }) =>
    look(
      "user",
      "neutral",
      workerName ? t("Given to {name}", { name: workerName }) : t("Left to anyone in the firm"),
    ),
  workerLeft: () =>
    look("user-minus", "neutral", t("Its worker left the site, and the firm keeps it")),
  addProof: () => look("camera", "accent", t("A second worker added photos of the repair")),
  release: () =>
    look("user-x", "warning", t("The contractor left the site, so it is to be reassigned")),
  takeBack: () => look("corner-up-left", "neutral", t("Taken back, for staff to decide again")),
  start: () => look("tool", "warning", t("Work started")),
  markDone: () => look("camera", "accent", t("Work marked done")),
  cantDo: ({ detail }) => look("slash", "warning", t(NOT_DONE[detail.reason])),
  confirm: (entry) => closing(entry, t("Confirmed fixed")),
  reject: rejection,
  withdraw: () => look("corner-up-left", "neutral", t(CLOSED_HOW_LABELS.withdrawn)),
  close: (entry) => closing(entry, t(CLOSED_HOW_LABELS.staff)),
  reopen: ({ detail }) => look("rotate-ccw", "danger", reopening(detail)),
  stillToDo: () => look("clipboard", "warning", t("Still outstanding at the joint inspection")),
  chase: ({ fromStatus }) =>
    look("bell", "warning", fromStatus === "done" ? t("Reminder sent to confirm") : t("Chased")),
  setTarget: ({ detail }) =>
    look("target", "primary", t("Target moved to {date}", { date: formatDay(detail.targetDate) })),
  recordNotice: ({ detail: { noticeOn, noticeCents } }) =>
    look(
      "file-text",
      "warning",
      t("Owner’s notice of {date} recorded, with an estimate of {amount}", {
        date: formatDay(noticeOn),
        amount: formatCents(noticeCents),
      }),
    ),
  removeNotice: () => look("file-minus", "neutral", t("Owner’s notice taken off")),
  setVisit: ({ detail: { visitAt } }, timezone) =>
    look(
      "calendar",
      "primary",
      visitAt
        ? t("Visit set for {time}", { time: formatInstant(visitAt, timezone) })
        : t("Visit cancelled"),
    ),
  offerVisit: ({ detail: { times, calledOff } }, timezone) => {
    const list = times.map((time) => formatInstant(time, timezone, "D MMM, h:mm a")).join("; ");
    const title = calledOff
      ? t("Visit called off, and times offered: {times}", { times: list })
      : t("Times offered: {times}", { times: list });
    return look("calendar", "neutral", title);
  },
  acceptVisit: ({ detail: { visitAt } }, timezone) =>
    look(
      "calendar",
      "primary",
      t("Visit agreed for {time}", { time: formatInstant(visitAt, timezone) }),
    ),
  askOtherTimes: ({ detail: { calledOff } }) =>
    look(
      "calendar",
      "neutral",
      calledOff ? t("Visit called off, and other times asked for") : t("Other times asked for"),
    ),
  correct: correction,
  addPhotos: () => look("camera", "neutral", t("Photos of the defect added")),
  reword: () => look("message-square", "neutral", t("Note for the contractor changed")),
  rewordText: () => look("message-square", "neutral", t("Words for the contractor changed")),
  hideWords: () => look("eye-off", "neutral", t("Words hidden from the contractor")),
  uncoverWords: () => look("eye", "neutral", t("Words uncovered for the contractor")),
  coverPhoto: () => look("eye-off", "neutral", t("Part of a photo was covered for the contractor")),
  uncoverPhoto: () => look("eye", "neutral", t("Part of a photo was uncovered for the contractor")),
  withholdPhoto: ({ detail: { withheld } }) =>
    withheld
      ? look("eye-off", "neutral", t("A photo was withheld from the contractor"))
      : look("eye", "neutral", t("A photo was released to the contractor")),
};

/** An installed app can be older than its server, and so meet an action that it does not know. */
export const lookOf = (entry, timezone) =>
  LOOKS[entry.action]?.(entry, timezone) ?? look("circle", "neutral", t("Case updated"));

/** Only staff are sent names. */
export function bylineOf({ actorRole, actorName, at }, timezone) {
  const who = actorName ? t(ACTORS[actorRole], { name: actorName }) : t(ROLE_LABELS[actorRole]);
  return `${who} · ${formatInstant(at, timezone, "D MMM YYYY, h:mm a")}`;
}
