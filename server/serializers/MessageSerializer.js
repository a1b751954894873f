// Words each kind of message, for one case and for several.

const { formatDay, formatInstant } = require("../../rules/dates");
const { CANT_DO_LABELS, SOMETHING_ELSE } = require("../../rules/defectTerms");
const { plural, t, term } = require("../../rules/language");
const { DUE_SOON_DAYS } = require("../../rules/targets");
const { placeOf } = require("../../rules/unitRefs");
const { countOf } = require("../../rules/wording");
const bookingMessage = require("./bookingMessage");
const conversationMessages = require("./conversationMessages");
const { CLOCK_WORDING, CLOCKS_SETTLED } = require("./clockMessages");
const { VISIT_WORDING, VISIT_WORDING_ONCE_SETTLED } = require("./visitMessages");

const visitOf = ({ detail, timezone }) => formatInstant(detail.visitAt, timezone);

const WORDING = {
  ...conversationMessages.WORDING,
  ...CLOCK_WORDING,
  lodged: {
    one: (m) => t("New defect: {subject}.", { subject: m.subject }),
    many: (m) =>
      plural(
        m.count,
        "{count} new defect lodged at {place}.",
        "{count} new defects lodged at {place}.",
        { place: m.scope },
      ),
  },
  assigned: {
    one: (m) => t("New job: {subject}.", { subject: m.subject }),
    many: (m) =>
      plural(m.count, "{count} new job at {place}.", "{count} new jobs at {place}.", {
        place: m.scope,
      }),
  },
  removed: {
    many: (m) =>
      plural(
        m.count,
        "{count} job at {place} went to another contractor.",
        "{count} jobs at {place} went to another contractor.",
        { place: m.scope },
      ),
  },
  workmate: {
    one: (m) => t("A workmate now has {subject}.", { subject: m.subject }),
    many: (m) =>
      plural(
        m.count,
        "Workmates now have {count} job of yours at {place}.",
        "Workmates now have {count} jobs of yours at {place}.",
        { place: m.scope },
      ),
  },
  unnamed: {
    one: (m) =>
      t("{subject} has no worker. Anyone in your firm can take it.", { subject: m.subject }),
    many: (m) =>
      plural(
        m.count,
        "{count} job at {place} have no worker. Anyone in your firm can take them.",
        "{count} jobs at {place} have no worker. Anyone in your firm can take them.",
        { place: m.scope },
      ),
  },
  unassigned: {
    one: (m) => `${m.subject} needs a contractor.`,
    many: (m) => `${countOf(m.count, "case")} at ${m.scope} need a contractor.`,
  },
  cantDo: {
    one: (m) =>
      t("The contractor can't do {subject}: {reason}.", {
        subject: m.subject,
        reason: t(CANT_DO_LABELS[m.detail.reason]).toLowerCase(),
      }),
    many: (m) => t("Contractors can't do several jobs at {place}.", { place: m.scope }),
  },
  done: {
    one: (m) =>
      t("{subject} is marked done. Check it, then confirm or reject.", { subject: m.subject }),
    many: (m) =>
      plural(
        m.count,
        "{count} repair at {place} are ready for you to check.",
        "{count} repairs at {place} are ready for you to check.",
        { place: m.scope },
      ),
  },
  reminder: {
    one: (m) =>
      t("Reminder: {subject} is waiting for you to confirm or reject.", { subject: m.subject }),
    many: (m) =>
      t("Reminder: repairs at {place} are waiting for you to confirm or reject.", {
        place: m.scope,
      }),
  },
  returned: {
    one: (m) => t("{subject} came back for rework.", { subject: m.subject }),
    many: (m) =>
      t("Several jobs at {place} came back for rework. Open each to see why.", { place: m.scope }),
  },
  stillToDo: {
    one: (m) =>
      t("{subject} is still outstanding after the joint inspection.", { subject: m.subject }),
    many: (m) =>
      t(
        "Several jobs at {place} are still outstanding after joint inspection. Open each to see why.",
        { place: m.scope },
      ),
  },
  chase: {
    one: (m) => t("Staff are chasing {subject}.", { subject: m.subject }),
    many: (m) => t("Staff are chasing several of your jobs at {place}.", { place: m.scope }),
  },
  visit: {
    one: (m) =>
      m.detail.visitAt
        ? t("The visit for {subject} is set for {when}.", { subject: m.subject, when: visitOf(m) })
        : t("The visit for {subject} is cancelled.", { subject: m.subject }),
    many: (m) =>
      m.detail.visitAt
        ? t("Visits have changed at {place}. The latest is set for {when}.", {
            place: m.scope,
            when: visitOf(m),
          })
        : t("Visits have changed at {place}. The latest is cancelled.", { place: m.scope }),
  },
  target: {
    one: (m) =>
      t("The target for {subject} is now {date}.", {
        subject: m.subject,
        date: formatDay(m.detail.targetDate),
      }),
    many: (m) => t("Several repairs at {place} have new targets.", { place: m.scope }),
  },
  closed: {
    one: (m) => t("{subject} was closed by staff.", { subject: m.subject }),
    many: (m) =>
      plural(
        m.count,
        "{count} case at {place} were closed by staff.",
        "{count} cases at {place} were closed by staff.",
        { place: m.scope },
      ),
  },
  accepted: {
    one: (m) => t("{subject} was accepted at the joint inspection.", { subject: m.subject }),
    many: (m) =>
      plural(
        m.count,
        "{count} case at {place} were accepted at joint inspection.",
        "{count} cases at {place} were accepted at joint inspection.",
        { place: m.scope },
      ),
  },
  reopened: {
    one: (m) => t("{subject} was reopened by staff.", { subject: m.subject }),
    many: (m) =>
      plural(
        m.count,
        "{count} case at {place} were reopened by staff.",
        "{count} cases at {place} were reopened by staff.",
        { place: m.scope },
      ),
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
      t(
        "Staff at {development} made a link that resets your password. If you did not ask for it, change your password, which ends the link.",
        { development: developmentName },
      ),
  },
  digest: {
    many: ({ scope, detail }) =>
      t("Your jobs at {place}: {overdue} overdue, {soon} due within {days} days.", {
        place: scope,
        overdue: detail.overdue,
        soon: detail.dueSoon,
        days: DUE_SOON_DAYS,
      }),
  },
};

const JUDGED = {
  one: (m) => t("{subject} was marked done, and no longer waits for you.", { subject: m.subject }),
  many: (m) =>
    t("Repairs at {place} were marked done, and no longer wait for you.", { place: m.scope }),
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
    one: (m) => t("{subject} was held up, and no longer is.", { subject: m.subject }),
    many: (m) => t("Jobs at {place} that were held up no longer are.", { place: m.scope }),
  },
};

/** An unlisted defect is named by its note, which no message quotes. */
function subjectOf(message) {
  const { item, caseNumber: number } = message;
  const place = placeOf(message);
  return item === SOMETHING_ELSE
    ? t("Case {number} at {place}", { number, place })
    : t("{item} at {place} (case {number})", { item: term(item), place, number });
}

function textOf(message, timezone) {
  const { kind, defectId, unitRef, developmentName, note } = message;
  const { one, many } = (message.settled && ONCE_SETTLED[kind]) || WORDING[kind];
  if (!defectId) return many({ ...message, timezone, scope: unitRef ?? developmentName });
  const subject = subjectOf(message);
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
