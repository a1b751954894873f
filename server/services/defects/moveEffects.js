// What each move along the repair flow does besides changing the status.
//
// An effect takes the locked defect, the request and `{ caller, lookups, now, timezone }`. It may
// throw a refusal, writes nothing, and returns any of:
//   patch    fields of the defect to set
//   detail   facts for the audit entry
//   jobNote  words for whichever contractor holds the job
//   tell     notices `{ to, kind }`; the contractor's carries the job note
//   write    a function that makes further writes, for a single defect only

const { dayOf } = require("../../../rules/dates");
const { CANT_DO_LABELS } = require("../../../rules/defectTerms");
const { waitingOn } = require("../../../rules/statusFlow");
const { invalid } = require("../../errors");
const DefectPhotos = require("./DefectPhotos");

const notice = (to, kind, extra) => ({ to, kind, ...extra });

async function chooseContractor(defect, { usual, contractorId }, lookups) {
  const id = usual ? await lookups.usualContractorId(defect) : contractorId;
  const contractor = id && (await lookups.contractor(defect.developmentId, id));
  if (contractor) return contractor;
  throw usual
    ? invalid(`${defect.category} has no usual contractor.`, { code: "noUsualContractor" })
    : invalid("Choose a contractor who works on this development.", { code: "notAContractor" });
}

const closing = (closedHow, tell = []) => ({ patch: { closedHow }, detail: { closedHow }, tell });

module.exports = {
  async assign(defect, { targetDate, ...choice }, { lookups }) {
    const { id: contractorId, name } = await chooseContractor(defect, choice, lookups);
    const tell = [notice("contractor", "assigned")];
    if (targetDate) tell.push(notice("owner", "target", { detail: { targetDate } }));
    if (contractorId !== defect.contractorId) {
      // The earlier contractor learns only that a job went, so this names no defect.
      tell.push(notice("contractor", "removed", { defect: { ...defect, id: null } }));
      for (const { id, kind } of await lookups.notesOf(defect)) {
        tell.push(notice("contractor", kind === "chase" ? "chase" : "returned", { noteId: id }));
      }
    }
    return {
      patch: { contractorId, targetDate, blockedReason: null },
      detail: { contractorName: name, targetDate },
      tell,
    };
  },

  release: () => ({}),

  start: () => ({ patch: { blockedReason: null } }),

  markDone: (defect, { photoKeys }, { caller, now, timezone }) => ({
    patch: { doneOn: dayOf(now, timezone) },
    tell: [notice(waitingOn({ ...defect, status: "done" }), "done")],
    write: () => DefectPhotos.add(caller, defect, "after", photoKeys),
  }),

  cantDo: (defect, { reason, note }) => ({
    patch: { blockedReason: reason },
    detail: { reason },
    jobNote: [CANT_DO_LABELS[reason], note].filter(Boolean).join(": "),
    tell: [notice("staff", "cantDo", { detail: { reason } })],
  }),

  confirm: ({ isCommon }) => closing(isCommon ? "confirmedByStaff" : "confirmed"),

  withdraw: () => closing("withdrawn"),

  close(defect, { reason = "staff" }) {
    const kind = reason === "inspection" ? "accepted" : "closed";
    return closing(reason, [notice("owner", kind), notice("contractor", kind)]);
  },

  reject: ({ id, round }, { note, photoKeys = [] }, { caller }) => ({
    jobNote: note,
    tell: [notice("contractor", "returned")],
    write: () => DefectPhotos.add(caller, { id, round: round + 1 }, "before", photoKeys),
  }),

  reopen: (defect, { note, targetDate }) => ({
    patch: { targetDate },
    detail: { targetDate },
    jobNote: note,
    tell: [notice("contractor", "returned"), notice("owner", "reopened")],
  }),

  // Once the work is done it is the owner who is late.
  chase: (defect, { note }) =>
    defect.status === "done"
      ? { tell: [notice(waitingOn(defect), "reminder")] }
      : { patch: { blockedReason: null }, jobNote: note, tell: [notice("contractor", "chase")] },
};
