// The shapes of requests about defects.

const { z } = require("zod");
const terms = require("../../rules/defectTerms");
const { LIMITS } = require("../../rules/limits");
const { STATUSES } = require("../../rules/statusFlow");
const { FLAG_FILTERS, STATUS_GROUPS } = require("../services/defects/defectFilters");
const { SORTS } = require("../services/defects/queueOrders");
const ACTION_FIELDS = require("./actionFields");
const { level, oneOf, photos, remark, severity, sticker } = require("./defectFields");
const { id, day, instant, label, note, flag, search } = require("./fields");
const { photoMarks, pinFields } = require("./pointFields");

const lodged = {
  id,
  receivedOn: day.nullish(),
  locationNote: note.default(""),
  sticker,
  photoKeys: photos("before").prefault([]),
  photoMarks,
};
const lodgement = z.discriminatedUnion("isCommon", [
  z.object({
    ...lodged,
    isCommon: z.literal(false).optional(),
    unitId: id,
    catalogueItemId: id.nullish(),
    room: label.nullish(),
    ...pinFields,
    severity,
  }),
  z.object({
    ...lodged,
    isCommon: z.literal(true),
    developmentId: id,
    block: label.toUpperCase().nullish(),
    commonArea: label,
    level,
  }),
]);

/** A request for any of the actions to which `fieldsOf` gives fields. */
const anyAction = (fieldsOf, shared) =>
  z.discriminatedUnion(
    "action",
    Object.entries(ACTION_FIELDS)
      .filter(([, request]) => fieldsOf(request))
      .map(([action, request]) =>
        z.object({ action: z.literal(action), requestId: id, ...shared, ...fieldsOf(request) }),
      ),
  );

const onOne = ({ fields }) => fields;
const onMany = ({ fields, bulk }) => (bulk === true ? fields : bulk);

const filters = z
  .object({
    developmentId: id,
    unitId: id,
    status: z.enum([...new Set([...STATUSES, ...Object.keys(STATUS_GROUPS)])]),
    block: label.toUpperCase(),
    room: label,
    level: z.coerce.number().pipe(level),
    category: label,
    item: label,
    lodgedIn: day,
    closedIn: day,
    asOf: day,
    firmId: id,
    contractorId: id,
    waitingOn: z.enum(["staff", "contractor", "owner"]),
    severity: oneOf(terms.SEVERITY_LABELS),
    age: oneOf(terms.AGE_BANDS),
    messageId: id,
    q: search,
    ...Object.fromEntries(FLAG_FILTERS.map((name) => [name, flag])),
  })
  .partial();

module.exports = {
  level,
  filters,
  sort: z.enum(["urgent", ...SORTS]).optional(),
  lodgement,
  transition: anyAction(onOne, {
    round: z.int32().min(1).optional(),
    ifNew: z.boolean().optional(),
    photoMarks,
  }),
  bulk: anyAction(onMany, { ids: z.array(id).min(1).max(LIMITS.bulkDefects) }),
  chase: z.object({ requestId: id.optional(), note: remark }),
  amendment: z.object({
    targetDate: day.optional(),
    visitAt: instant.nullish(),
    severity,
    locationNote: note.optional(),
    note: remark,
  }),
};
