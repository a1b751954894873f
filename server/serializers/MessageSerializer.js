// Words each kind of message, for one case and for several.

const { formatDay, formatInstant } = require("../../rules/dates");
const { CANT_DO_LABELS } = require("../../rules/defectTerms");
const { DUE_SOON_DAYS } = require("../../rules/targets");
const { placeOf } = require("../../rules/unitRefs");
const { countOf } = require("../../rules/wording");
const bookingMessage = require("./bookingMessage");
const conversationMessages = require("./conversationMessages");
const { CLOCK_WORDING, CLOCKS_SETTLED } = require("./clockMessages");
const { VISIT_WORDING, VISIT_WORDING_ONCE_SETTLED } = require("./visitMessages");

const visitOf = ({ detail, timezone }) =>
  detail.visitAt ? `is set for ${formatInstant(detail.visitAt, timezone)}` : "is cancelled";

const WORDING = {
  ...conversationMessages.WORDING,
  ...CLOCK_WORDING,
  lodged: {
    one: (m) => `New defect: ${m.subject}.`,
    many: (m) => `${countOf(m.count, "new defect")} lodged at ${m.scope}.`,
  },
  assigned: {
    one: (m) => `New job: ${m.subject}.`,
    many: (m) => `${countOf(m.count, "new job")} at ${m.scope}.`,
  },
  removed: { many: (m) => `${countOf(m.count, "job")} at ${m.scope} went to another contractor.` },
  workmate: {
    one: (m) => `A workmate now has ${m.subject}.`,
    many: (m) => `Workmates now have ${countOf(m.count, "job")} of yours at ${m.scope}.`,
  },
  unnamed: {
    one: (m) => `${m.subject} has no worker. Anyone in your firm can take it.`,
    many: (m) =>
      `${countOf(m.count, "job")} at ${m.scope} have no worker. Anyone in your firm can take them.`,
  },
  unassigned: {
    one: (m) => `${m.subject} needs a contractor.`,
    many: (m) => `${countOf(m.count, "case")} at ${m.scope} need a contractor.`,
  },
  cantDo: {
    one: (m) =>
      `The contractor can't do ${m.subject}: ${CANT_DO_LABELS[m.detail.reason].toLowerCase()}.`,
    many: (m) => `Contractors can't do several jobs at ${m.scope}.`,
  },
  done: {
    one: (m) => `${m.subject} is marked done. Check it, then confirm or reject.`,
    many: (m) => `${countOf(m.count, "repair")} at ${m.scope} are ready for you to check.`,
  },
  reminder: {
    one: (m) => `Reminder: ${m.subject} is waiting for you to confirm or reject.`,
    many: (m) => `Reminder: repairs at ${m.scope} are waiting for you to confirm or reject.`,
  },
  returned: {
    one: (m) => `${m.subject} came back for rework.`,
    many: (m) => `Several jobs at ${m.scope} came back for rework. Open each to see why.`,
  },
  stillToDo: {
    one: (m) => `${m.subject} is still outstanding after the joint inspection.`,
    many: (m) =>
      `Several jobs at ${m.scope} are still outstanding after joint inspection. Open each to see why.`,
  },
  chase: {
    one: (m) => `Staff are chasing ${m.subject}.`,
    many: (m) => `Staff are chasing several of your jobs at ${m.scope}.`,
  },
  visit: {
    one: (m) => `The visit for ${m.subject} ${visitOf(m)}.`,
    many: (m) => `Visits have changed at ${m.scope}. The latest ${visitOf(m)}.`,
  },
  target: {
    one: (m) => `The target for ${m.subject} is now ${formatDay(m.detail.targetDate)}.`,
    many: (m) => `Several repairs at ${m.scope} have new targets.`,
  },
  closed: {
    one: (m) => `${m.subject} was closed by staff.`,
    many: (m) => `${countOf(m.count, "case")} at ${m.scope} were closed by staff.`,
  },
  accepted: {
    one: (m) => `${m.subject} was accepted at the joint inspection.`,
    many: (m) => `${countOf(m.count, "case")} at ${m.scope} were accepted at joint inspection.`,
  },
  reopened: {
    one: (m) => `${m.subject} was reopened by staff.`,
    many: (m) => `${countOf(m.count, "case")} at ${m.scope} were reopened by staff.`,
  },
  unsettled: {
    one: (m) =>
      `A joint inspection was sent after ${m.subject} had moved on. It was left as it is, so check it.`,
    many: (m) =>
      `A joint inspection was sent after ${countOf(m.count, "case")} at ${m.scope} had moved on. Its record says what was left undone.`,
  },
  photoUnread: {
    one: (m) =>
      `A photo of ${m.subject} could not be checked for writing, so it is withheld from the contractor.`,
    many: (m) =>
      `Photos at ${m.scope} could not be checked for writing, so they are withheld from contractors.`,
  },
  booking: { many: bookingMessage },
  ...VISIT_WORDING,
  resetLink: {
    many: ({ developmentName }) =>
      `Staff at ${developmentName} made a link that resets your password. If you did not ask for it, change your password, which ends the link.`,
  },
  digest: {
    many: ({ scope, detail }) =>
      `Your jobs at ${scope}: ${detail.overdue} overdue, ${detail.dueSoon} due within ${DUE_SOON_DAYS} days.`,
  },
};

const JUDGED = {
  one: (m) => `${m.subject} was marked done, and no longer waits for you.`,
  many: (m) => `Repairs at ${m.scope} were marked done, and no longer wait for you.`,
};

/** For a message whose cases have all moved on from what it asked for. */
const ONCE_SETTLED = {
  ...conversationMessages.ONCE_SETTLED,
  ...CLOCKS_SETTLED,
  done: JUDGED,
  reminder: JUDGED,
  ...VISIT_WORDING_ONCE_SETTLED,
  unassigned: {
    one: (m) => `${m.subject} no longer needs a contractor.`,
    many: (m) => `Cases at ${m.scope} that needed a contractor no longer do.`,
  },
  cantDo: {
    one: (m) => `${m.subject} was held up, and no longer is.`,
    many: (m) => `Jobs at ${m.scope} that were held up no longer are.`,
  },
};

function textOf(message, timezone) {
  const { kind, defectId, item, caseNumber, unitRef, developmentName, note } = message;
  const { one, many } = (message.settled && ONCE_SETTLED[kind]) || WORDING[kind];
  if (!defectId) return many({ ...message, timezone, scope: unitRef ?? developmentName });
  const subject = `${item} at ${placeOf(message)} (case ${caseNumber})`;
  return one({ ...message, timezone, subject }) + (note ? ` “${note}”` : "");
}

class MessageSerializer {
  static forRecipient(message, caller) {
    const { id, kind, defectId, developmentId, unitId, hasCases, settled, at, readAt } = message;
    const text = textOf(message, caller.siteOf(developmentId).timezone);
    return { id, kind, text, defectId, developmentId, unitId, hasCases, settled, at, readAt };
  }
}

module.exports = MessageSerializer;
