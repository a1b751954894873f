// What owners and staff receive of a defect.

const { derivedFrom } = require("../../rules/caseModel");
const { todayIn } = require("../../rules/dates");
const { keyPhotos } = require("../../rules/photos");
const PhotoSerializer = require("./PhotoSerializer");
const pick = require("./pick");

const OWNER_FIELDS = [
  "id",
  "caseNumber",
  "developmentId",
  "unitId",
  "unitRef",
  "isCommon",
  "block",
  "commonArea",
  "level",
  "catalogueItemId",
  "room",
  "category",
  "item",
  "locationNote",
  "sticker",
  "pin",
  "plan",
  "severity",
  "status",
  "round",
  "firmId",
  "firmName",
  "contractorId",
  "targetDate",
  "firstTargetDate",
  "receivedOn",
  "rectifyBy",
  "doneOn",
  "noticeOn",
  "noticeCents",
  "visitAt",
  "offeredTimes",
  "wantedTimes",
  "lodgedAt",
  "closedAt",
  "closedHow",
  "waitingSince",
  "blockedReason",
  "questions",
  "disputedAt",
  "afterLiability",
];
const FIELDS = {
  owner: [...OWNER_FIELDS, "fromEarlierOwner"],
  staff: [...OWNER_FIELDS, "chasedAt", "workerName", "contractorNote"],
};

const ENTRY_FIELDS = ["id", "action", "fromStatus", "toStatus", "round", "actorRole"];
const OWNER_DETAIL = [
  "noticeOn",
  "noticeCents",
  "times",
  "wanted",
  "calledOff",
  "targetDate",
  "visitAt",
  "closedHow",
  "reason",
  "withheld",
];
const EXPLAINED_TO_OWNER = [
  "recordNotice",
  "removeNotice",
  "reject",
  "close",
  "withdraw",
  "reopen",
  "setTarget",
  "stillToDo",
];

const FOR_STAFF_ONLY = ["chase", "giveTo", "workerLeft"];

const ENTRY_EXTRAS = {
  staff: (entry) => ({
    ...pick(entry, ["note", "actorId", "actorName"]),
    detail: entry.detail ?? {},
  }),
  owner: ({ action, note, detail }) => ({
    note: EXPLAINED_TO_OWNER.includes(action) || detail?.explainsTarget ? note : null,
    detail: pick(detail ?? {}, OWNER_DETAIL),
  }),
};

const timelineFor = (role, entries) =>
  entries
    .filter(({ action }) => role === "staff" || !FOR_STAFF_ONLY.includes(action))
    .map((entry) => ({
      ...pick(entry, ENTRY_FIELDS),
      ...ENTRY_EXTRAS[role](entry),
      at: new Date(entry.at),
    }));

/** The case that a duplicate repeats, if its reader can open it. */
function originalOf({ developmentId, original }, caller) {
  const shown =
    original && caller.reaches({ developmentId, unitId: original.unitId }) ? original : {};
  return { duplicateOf: shown.id ?? null, duplicateOfNumber: shown.caseNumber ?? null };
}

/** A function that gives a defect's own fields and those worked out from today's date. */
function summariser(caller) {
  const days = new Map(caller.memberships.map(({ timezone }) => [timezone, todayIn(timezone)]));
  return (defect, photos) => {
    const { timezone } = caller.siteOf(defect.developmentId);
    const today = days.get(timezone);
    return Object.assign(pick(defect, FIELDS[caller.role]), {
      // The first release's name for it.
      ...(caller.role === "staff" && { contractorName: defect.firmName }),
      timezone,
      ...derivedFrom(defect, today),
      ...originalOf(defect, caller),
      photos: photos.map((photo) => PhotoSerializer.original(photo, caller)),
    });
  };
}

class DefectSerializer {
  static rows(defects, caller) {
    const summarise = summariser(caller);
    return defects.map((defect) => summarise(defect, keyPhotos(defect.photos ?? [])));
  }

  static detail(defect, caller) {
    const timeline = timelineFor(caller.role, defect.timeline);
    return { ...summariser(caller)(defect, defect.photos ?? []), timeline };
  }
}

module.exports = DefectSerializer;
