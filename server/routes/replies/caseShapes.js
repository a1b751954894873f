// A defect and a job as the API sends them, with their photos, comments and timeline.

const { z } = require("zod");
const terms = require("../../../rules/defectTerms");
const { ACCESS_LABELS } = require("../../../rules/unitAccess");
const { WANTED_TIME_LABELS } = require("../../../rules/visitOffers");
const { day, flag, id, instant, int, links, list, object, role, text } = require("./terms");
const { named, oneOf, onlyFor, orNull, sometimes } = require("./terms");

const status = oneOf(terms.STATUS_LABELS);
const severity = oneOf(terms.SEVERITY_LABELS);
const closedHow = oneOf(terms.CLOSED_HOW_LABELS);
const blockedReason = oneOf(terms.CANT_DO_LABELS);
const access = oneOf(ACCESS_LABELS);
const wantedTimes = list(oneOf(WANTED_TIME_LABELS));

const across = { x: z.number(), y: z.number() };
const point = named("Point", "In fractions of a picture's width and height", across);
const planFields = { storageKey: id, width: int, height: int };

const mark = named("Mark", "A ring, or an arrow `from` a point, over a photo", {
  kind: oneOf(["ring", "arrow"]),
  ...across,
  from: point.optional(),
});

const photoFields = {
  storageKey: id,
  phase: oneOf(["before", "after", "comment"]),
  round: int,
  ...links,
  marks: list(mark).optional(),
};
const jobPhoto = named("ContractorPhoto", "The contractor's copy of a photo", photoFields);
const photo = named("Photo", "A photo, and what of it is kept from the contractor", {
  ...photoFields,
  withheld: flag,
  unreadable: flag,
  covers: list(
    object({ id: text, by: oneOf(["reader", "owner", "staff"]), corners: list(list(z.number())) }),
  ),
});

const place = {
  id,
  caseNumber: int,
  timezone: text,
  category: text,
  item: text,
  locationNote: text,
  status,
  round: int,
  targetDate: day,
  ...orNull({
    unitRef: text,
    block: text,
    commonArea: text,
    level: int,
    room: text,
    sticker: text,
    visitAt: instant,
    pin: point,
    plan: named("PinnedPlan", "The floor plan that a pin is on", planFields),
  }),
};

const standing = orNull({
  firmId: id,
  contractorId: id,
  blockedReason,
  closedHow,
  offeredTimes: list(instant),
  wantedTimes,
  questions: list(object({ from: role, to: role })),
});

const defectFields = {
  ...place,
  ...standing,
  developmentId: id,
  isCommon: flag,
  firstTargetDate: day,
  receivedOn: day,
  rectifyBy: day,
  daysRemaining: int,
  overdue: flag,
  lodgedAt: instant,
  waitingSince: instant,
  afterLiability: flag,
  photos: list(photo),
  fromEarlierOwner: flag.optional().describe("True for a buyer, who gets the contractor's copy"),
  ...orNull({
    unitId: id,
    catalogueItemId: id,
    severity,
    firmName: text,
    waitingOn: role,
    doneOn: day,
    noticeOn: day,
    noticeCents: int,
    closedAt: instant,
    disputedAt: instant,
    duplicateOf: id,
    duplicateOfNumber: int,
  }),
  ...onlyFor(
    ["staff"],
    orNull({ chasedAt: instant, workerName: text, contractorName: text, contractorNote: text }),
  ),
};

const entryFields = {
  id,
  action: text,
  toStatus: status,
  round: int,
  actorRole: role,
  at: instant,
  detail: z.record(text, z.unknown()).describe("Facts that depend on the action"),
  ...orNull({ fromStatus: status, note: text }),
};

const said = { authorRole: role, to: role, question: flag, mine: flag, ...orNull({ ready: text }) };
const written = { id, kind: text, round: int, text, at: instant };
const commentFields = { ...written, ...said, ...orNull({ firmName: text }), photos: list(photo) };

const entry = named("TimelineEntry", "One step of a case, oldest first", {
  ...entryFields,
  ...onlyFor(["staff"], { actorId: id, actorName: text }),
});
const comment = named("Comment", "A comment, a dispute or its outcome", {
  ...commentFields,
  ...onlyFor(["staff"], { authorId: id, authorName: text }),
});

module.exports = {
  status,
  severity,
  access,
  planFields,
  defectRow: named("DefectRow", "A defect in a list, with only its key photos", defectFields),
  defect: named("Defect", "A defect in full", {
    ...defectFields,
    timeline: list(entry),
    comments: list(comment),
  }),
  job: named("Job", "A defect as its contractor reads it, with masked text", {
    ...place,
    developmentName: text,
    unlisted: flag,
    ...orNull({ planUrl: text }),
    photos: list(jobPhoto),
  }),
  jobFacts: named("JobFacts", "How a job stands, beyond its status", {
    defectId: id,
    ...standing,
    ...orNull({ chasedAt: instant, access }),
  }),
  jobNote: named("JobNote", "A note on a job. Only a comment has the optional fields", {
    ...written,
    defectId: id,
    ...sometimes({ ...said, earlierFirm: flag, photos: list(jobPhoto) }),
  }),
};
