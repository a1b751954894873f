// The checks on proposed times, and who hears of them. `facts.jobs` are all that the action applies
// to, as they were before it.

const { formatInstant } = require("../../../../rules/dates");
const { t } = require("../../../../rules/language");
const { asInstant, isAhead } = require("../../../../rules/visitOffers");
const { conflict, invalid } = require("../../../errors");
const refuseHoliday = require("../refuseHoliday");

async function requireUsable(defect, time, { now, timezone }, lookups) {
  if (!isAhead(time, now)) {
    throw invalid(
      t("{when} has passed. Choose a later time.", { when: formatInstant(time, timezone) }),
      {
        code: "timePassed",
      },
    );
  }
  await refuseHoliday(defect, time, timezone, lookups);
}

/** Refuses an owner whose answer comes after the offer has become a visit. */
function refuseOnceAgreed({ jobs, now, timezone }) {
  const agreed = jobs.find(({ visitAt }) => visitAt && isAhead(visitAt, now));
  if (!agreed || jobs.some(({ offeredTimes }) => offeredTimes)) return;
  const when = formatInstant(agreed.visitAt, timezone);
  throw conflict("visitAgreed", t("The visit has already been set for {when}.", { when }));
}

const visitNews = (visitAt) =>
  ["owner", "contractor"].map((to) => ({ to, kind: "visit", detail: { visitAt } }));

/** What follows a proposal, which `to` must answer. */
function proposal({ before, after, facts }, to, kind, detail) {
  const calledOff = Boolean(before.visitAt) && !after.visitAt && isAhead(before.visitAt, facts.now);
  return {
    detail: { ...detail, calledOff },
    tell: [{ to, kind, detail }, ...(calledOff ? visitNews(null) : [])],
  };
}

module.exports = {
  offerVisit: {
    async lookUp(defect, facts, { lookups }) {
      for (const time of facts.times) await requireUsable(defect, time, facts, lookups);
    },
    follow: (step) => proposal(step, "owner", "visitOffered", { times: step.after.offeredTimes }),
  },

  acceptVisit: {
    async lookUp(defect, facts, { lookups }) {
      const time = asInstant(facts.visitAt);
      const isOffered = facts.jobs.some(({ offeredTimes }) => offeredTimes?.includes(time));
      const isSet = facts.jobs.some(({ visitAt }) => visitAt && asInstant(visitAt) === time);
      if (!isOffered && !isSet) {
        refuseOnceAgreed(facts);
        throw conflict(
          "notOffered",
          t("That time is no longer on offer. Look at the times again."),
        );
      }
      await requireUsable(defect, time, facts, lookups);
    },
    follow: ({ after: { visitAt } }) => ({ detail: { visitAt }, tell: visitNews(visitAt) }),
  },

  askOtherTimes: {
    lookUp(defect, facts) {
      if (!facts.callOff) refuseOnceAgreed(facts);
    },
    follow: (step) =>
      proposal(step, "contractor", "otherTimes", { wanted: step.after.wantedTimes }),
  },
};
