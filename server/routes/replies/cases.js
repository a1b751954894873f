// The success bodies of the routes about defects, jobs, photos and messages.

const { z } = require("zod");
const { HANDOVER_LABELS } = require("../../../rules/bookings");
const { defect, defectRow, job, jobFacts, jobNote, severity } = require("./caseShapes");
const { CSV, NOTHING, day, flag, id, instant, int, links, list, object, text } = require("./terms");
const { oneOf, orNull, paged, sometimes } = require("./terms");

const besideJobs = { facts: list(jobFacts), notes: list(jobNote) };
const oneJob = { job, ...besideJobs };
const defects = list(defectRow);
const reasons = list(object({ reason: oneOf(["notADefect", "fixed"]), note: text }));

const listRow = object({
  line: int,
  category: text,
  item: text,
  locationNote: text,
  isSure: flag,
  photos: list(object({ storageKey: id, ...links })),
  ...orNull({ sheet: text, sticker: text, catalogueItemId: id, room: text, severity }),
  ...orNull({ photoProblem: text }),
  ...sometimes(orNull({ error: text })),
});

const contractorText = object({
  id: text,
  kind: text,
  reworded: flag,
  ...orNull({ original: text }),
  parts: list(object({ text, state: oneOf(["shown", "hidden", "locked", "gap"]) })),
});

const message = object({
  id,
  kind: text,
  text,
  developmentId: id,
  hasCases: flag,
  settled: flag,
  at: instant,
  ...orNull({ defectId: id, unitId: id, readAt: instant }),
});

module.exports = {
  "post /defects": { defect },
  "get /defects": { defects, ...paged },
  "get /defects/count": { count: int },
  "get /defects/ids": { ids: list(id), ...paged },
  "get /defects/wording": { rooms: list(text), categories: list(text) },
  "get /defects/:id": { defect },
  "patch /defects/:id": { defect },
  "get /defects/:id/contractor-view": oneJob,
  "get /defects/:id/contractor-words": { texts: list(contractorText) },
  "get /defects/:id/visit.ics": "text/calendar",
  "post /defects/:id/chase": { defect },
  "post /defects/:id/transition": z.union([
    object({ defect }).meta({ "x-roles": ["owner", "staff"] }),
    object(oneJob).meta({ "x-roles": ["contractor"] }),
    object({ job: z.null(), notes: besideJobs.notes }).meta({
      "x-roles": ["contractor"],
      description: "A repeated request, once the job has gone to another firm",
    }),
    object({ defect: z.null() }).meta({
      "x-roles": ["owner", "staff"],
      description: "A repeated request, once the case is out of the sender's reach",
    }),
  ]),
  "post /defects/bulk": {
    moved: int,
    refused: list(object({ id, error: text, code: text, ...orNull({ caseNumber: int }) })),
  },
  "post /defects/import": { defects },
  "post /defects/import/preview": { rows: list(listRow), leftOut: list(text) },
  "post /defects/import/rows": { defects },
  "post /defects/import/discard": NOTHING,
  "get /exports/defects.csv": CSV,
  "get /units/:id/history": {
    unit: object({
      ref: text,
      handoverStatus: oneOf(HANDOVER_LABELS),
      hasEarlierOwner: flag,
      ...orNull({ liabilityEndsOn: day }),
    }),
    defects: list(defect).meta({ "x-read-as": "owner", description: "As an owner gets them" }),
    ...paged,
  },

  "get /triage": {
    cases: list(object({ defect: defectRow, order: text, job, twinIds: list(id) })),
    twins: defects,
    ...paged,
  },
  "get /triage/desks": { desks: list(object({ name: text, places: list(text) })) },
  "put /triage/desk": NOTHING,
  "get /triage/reasons": { reasons },
  "put /triage/reasons": { reasons },

  "get /jobs": { jobs: list(job), ...besideJobs, ...paged },
  "get /jobs/:id": oneJob,
  "get /exports/schedule.csv": CSV,

  "post /media": { storageKey: id },
  "get /media/:key": { ...links, expiresAt: instant, checking: flag },
  "get /media/:key/:size": "image/jpeg",

  "get /messages": { messages: list(message), unread: int },
  "post /messages/read": NOTHING,
  "get /changes": { cursor: text, changes: list(object({ kind: text, id: id.optional() })) },
};
