// The shapes of requests about defects.

const { z } = require("zod");
const terms = require("../../rules/defectTerms");
const { photosProblem } = require("../../rules/inputs");
const { LIMITS } = require("../../rules/limits");
const { STATUSES } = require("../../rules/statusFlow");
const { FLAG_FILTERS, STATUS_GROUPS } = require("../services/defects/defectFilters");
const { obeying, id, day, instant, label, note, requiredNote, flag, search } = require("./fields");

const oneOf = (labels) => z.enum(Object.keys(labels));

const keys = z
  .array(id)
  .refine((list) => new Set(list).size === list.length, "Each photo can be added only once.");
const photos = (phase) => keys.check(obeying(({ length }) => photosProblem(length, phase)));
const severity = oneOf(terms.SEVERITY_LABELS).nullish();
const level = z
  .int()
  .min(LIMITS.lowestLevel)
  .max(LIMITS.highestLevel)
  .refine((value) => value !== 0, "There is no level 0: the first basement is -1.");

const lodged = { id, locationNote: note.default(""), photoKeys: photos("before").prefault([]) };
const lodgement = z.discriminatedUnion("isCommon", [
  z.object({
    ...lodged,
    isCommon: z.literal(false).optional(),
    unitId: id,
    catalogueItemId: id.nullish(),
    room: label.nullish(),
    severity,
  }),
  z.object({ ...lodged, isCommon: z.literal(true), developmentId: id, commonArea: label, level }),
]);

const remark = { note: note.optional() };
const reason = { note: requiredNote.prefault("") };
const itemCorrection = { catalogueItemId: id.nullish(), severity, ...remark };

// The fields of each action. These can also be taken on many defects at once.
const BULK_FIELDS = {
  assign: {
    contractorId: id.optional(),
    usual: z.boolean().optional(),
    targetDate: day.optional(),
    ...remark,
  },
  setTarget: { targetDate: day, ...remark },
  setVisit: { visitAt: instant.nullable(), ...remark },
  chase: remark,
  close: { ...reason, reason: oneOf(terms.CLOSE_REASON_LABELS).optional() },
  reopen: { ...reason, targetDate: day.optional() },
  correct: itemCorrection,
};

const ACTION_FIELDS = {
  ...BULK_FIELDS,
  start: remark,
  markDone: { photoKeys: photos("after").prefault([]), ...remark },
  cantDo: { reason: oneOf(terms.CANT_DO_LABELS), ...remark },
  confirm: remark,
  reject: { ...reason, photoKeys: keys.max(LIMITS.photosPerPhase).optional() },
  withdraw: remark,
  correct: {
    ...itemCorrection,
    room: label.nullish(),
    locationNote: note.optional(),
    commonArea: label.optional(),
    level: level.optional(),
    photoKeys: photos("before").optional(),
  },
  reword: { note },
  withholdPhoto: { storageKey: id, withheld: z.boolean() },
};

const anyAction = (fieldsByAction, shared) =>
  z.discriminatedUnion(
    "action",
    Object.entries(fieldsByAction).map(([action, fields]) =>
      z.object({ action: z.literal(action), requestId: id, ...shared, ...fields }),
    ),
  );

const filters = z
  .object({
    developmentId: id,
    unitId: id,
    status: z.enum([...new Set([...STATUSES, ...Object.keys(STATUS_GROUPS)])]),
    block: label.toUpperCase(),
    room: label,
    category: label,
    contractorId: id,
    waitingOn: z.enum(["staff", "contractor", "owner"]),
    age: oneOf(terms.AGE_BANDS),
    q: search,
    ...Object.fromEntries(FLAG_FILTERS.map((name) => [name, flag])),
  })
  .partial();

module.exports = {
  level,
  filters,
  lodgement,
  transition: anyAction(ACTION_FIELDS, { round: z.int32().min(1).optional() }),
  bulk: anyAction(BULK_FIELDS, { ids: z.array(id).min(1).max(LIMITS.bulkDefects) }),
  chase: z.object({ requestId: id.optional(), ...remark }),
  amendment: z.object({
    targetDate: day.optional(),
    visitAt: instant.nullish(),
    severity,
    locationNote: note.optional(),
    ...remark,
  }),
};
