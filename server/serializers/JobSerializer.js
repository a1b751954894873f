// The one serializer of what a contractor receives.

const { dayOf, timeOf } = require("../../rules/dates");
const { placeOf } = require("../../rules/unitRefs");
const PhotoSerializer = require("./PhotoSerializer");
const pick = require("./pick");

const JOB_FIELDS = [
  "id",
  "caseNumber",
  "developmentName",
  "timezone",
  "unitRef",
  "block",
  "commonArea",
  "level",
  "room",
  "locationNote",
  "sticker",
  "category",
  "item",
  "unlisted",
  "status",
  "round",
  "targetDate",
  "visitAt",
  "pin",
  "plan",
];
const FACT_FIELDS = [
  "firmId",
  "contractorId",
  "blockedReason",
  "chasedAt",
  "closedHow",
  "access",
  "offeredTimes",
  "wantedTimes",
];
const NOTE_FIELDS = ["id", "defectId", "round", "kind", "at"];

class JobSerializer {
  static SCHEDULE_COLUMNS = ["unit", "date", "time"];

  static job(job, caller) {
    const photos = job.photos.map((photo) => PhotoSerializer.forReader(photo, caller));
    const planUrl = job.plan && PhotoSerializer.links(job.plan.storageKey, caller).url;
    return { ...pick(job, JOB_FIELDS), planUrl, photos };
  }

  /** How the job stands, beyond its status. */
  static facts(job) {
    const own = job.questions?.filter(({ from, to }) => [from, to].includes("contractor"));
    return { defectId: job.id, ...pick(job, FACT_FIELDS), questions: own?.length ? own : null };
  }

  static note(note) {
    return { ...pick(note, NOTE_FIELDS), text: note.shownText };
  }

  /** Rows under SCHEDULE_COLUMNS, by date, then time, then unit. */
  static schedule(stops) {
    const orderOf = ([unit, date, time]) => `${date} ${time} ${unit}`;
    return stops
      .map(({ visitAt, targetDate, timezone, ...place }) =>
        visitAt
          ? [placeOf(place), dayOf(visitAt, timezone), timeOf(visitAt, timezone)]
          : [placeOf(place), targetDate, "no visit set"],
      )
      .sort((a, b) => (orderOf(a) < orderOf(b) ? -1 : 1));
  }
}

module.exports = JobSerializer;
