// What each edit does. An edit keeps the status. See moveEffects.js for the shape of an effect.

const { dayOf, formatDay } = require("../../../rules/dates");
const { invalid } = require("../../errors");
const DefectPhotos = require("./DefectPhotos");
const { requireDescription } = require("./describeDefect");
const { maskedCopy } = require("./maskedCopy");

/** A new date answers a contractor's "Can't do", and both sides must hear of it. */
const rescheduling = (kind, detail) => ({
  patch: { ...detail, blockedReason: null },
  detail,
  tell: ["owner", "contractor"].map((to) => ({ to, kind, detail })),
});

async function correctedFields(defect, request, lookups) {
  const { locationNote, commonArea, level, severity } = request;
  if (defect.isCommon) return { locationNote, commonArea, level };
  // The same item keeps the wording that it was lodged with, whatever the catalogue says now.
  const isSameItem = request.catalogueItemId
    ? request.catalogueItemId === defect.catalogueItemId
    : !request.room;
  const { catalogueItemId, room, category, item } = isSameItem
    ? defect
    : await lookups.description(defect.developmentId, request);
  return { locationNote, severity, catalogueItemId, room, category, item };
}

module.exports = {
  setTarget: (defect, { targetDate }) => rescheduling("target", { targetDate }),

  async setVisit({ developmentId }, { visitAt }, { lookups, timezone }) {
    const day = visitAt && dayOf(visitAt, timezone);
    const holiday = day && (await lookups.holidayName(developmentId, day));
    if (holiday) {
      throw invalid(`${formatDay(day)} is ${holiday}. Choose another day.`, { code: "holiday" });
    }
    return rescheduling("visit", { visitAt: visitAt && new Date(visitAt) });
  },

  async correct(defect, request, { caller, lookups }) {
    const changed = Object.entries(await correctedFields(defect, request, lookups)).filter(
      ([field, value]) => value !== undefined && value !== defect[field],
    );
    const patch = Object.fromEntries(changed);
    const corrected = { ...defect, ...patch };
    requireDescription(corrected);

    const { photoKeys } = request;
    const earlierKeys = photoKeys && (await DefectPhotos.lodgedKeys(defect.id));
    const before = Object.fromEntries(changed.map(([field]) => [field, defect[field]]));
    return {
      patch: { ...patch, ...maskedCopy(corrected, await lookups.masker(defect)) },
      detail: { before: { ...before, photoKeys: earlierKeys } },
      write:
        photoKeys && (() => DefectPhotos.replaceLodged(caller, defect.id, earlierKeys, photoKeys)),
    };
  },

  async reword(defect, { note }, { lookups }) {
    const contractorNote = note || null;
    const masker = await lookups.masker(defect);
    return { patch: { contractorNote, ...maskedCopy({ ...defect, contractorNote }, masker) } };
  },

  withholdPhoto: (defect, { storageKey, withheld }) => ({
    detail: { storageKey, withheld },
    write: () => DefectPhotos.setWithheld(defect.id, storageKey, withheld),
  }),
};
