// The success bodies of the routes that give staff their figures.

const { z } = require("zod");
const { AGE_BANDS } = require("../../../rules/defectTerms");
const { NOTHING, countsOf, day, flag, id, instant, int, list, object, text } = require("./terms");
const { orNull } = require("./terms");

const AGES = Object.keys(AGE_BANDS);
const counts = (names) => object(countsOf(names));
const byAge = counts(["all", ...AGES]);
const levels = list(object({ level: int, ...orNull({ inspectedAt: instant }) }));
const record = countsOf(["open", "overdue", "doneByTarget", "fixedFirstTime"]);
const week = { weekEnding: day, ...countsOf(["lodged", "closed", "open", "overdue"]) };
const mail = object({ wanted: flag, available: flag });

const report = object({
  ...week,
  weekStarting: day,
  overdueWith: counts(["staff", "contractor", "owner"]),
  ages: counts(AGES),
  clocks: counts(["nearMonth", "pastMonth", "underNotice"]),
  weeks: list(object(week)),
  blocks: list(object({ block: text, open: int, levels: list(counts(["level", "open"])) })),
  outsideBlocks: int,
  items: list(object({ category: text, item: text, count: int })),
  firms: list(
    object({
      firmId: id,
      name: text,
      ...record,
      ...countsOf(["repaired", "repairsClosed"]),
      ...orNull({ medianDays: z.number() }),
    }),
  ),
});

module.exports = {
  "get /dashboard": {
    dashboard: object({
      ...countsOf(["unitsHandedOver", "unitsTotal", "openDefects", "overdue"]),
      bookingsPerDay: list(object({ date: day, count: int })),
    }),
  },
  "get /contractor-figures": {
    contractorFigures: list(object({ contractorId: id, contractorName: text, ...record })),
  },
  "get /common-property": {
    commonProperty: object({
      total: byAge,
      outstanding: byAge,
      pendingRectification: byAge,
      levels,
    }),
    blocks: list(object({ block: text, levels })),
  },
  "put /common-property/levels": NOTHING,
  "get /weekly-report": { report },
  "get /weekly-report/mail": { mail },
  "put /weekly-report/mail": { mail },
};
