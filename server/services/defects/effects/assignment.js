// Finding the contractor for a job, and telling those whom it leaves and reaches.

const { changesHands } = require("../../../../rules/caseModel");
const { invalid } = require("../../../errors");

async function chooseContractor(defect, { usual, contractorId }, lookups) {
  const id = usual ? await lookups.usualContractorId(defect) : contractorId;
  const contractor = id && (await lookups.contractor(defect.developmentId, id));
  if (contractor) return contractor;
  throw usual
    ? invalid(`${defect.category} has no usual contractor.`, { code: "noUsualContractor" })
    : invalid("Choose a contractor who works on this development.", { code: "notAContractor" });
}

async function handOverNotices(before, lookups) {
  const to = "contractor";
  const notes = await lookups.notesOf(before);
  return [
    { to, kind: "assigned" },
    // The earlier contractor learns only that a job went, so this names no defect.
    { to, kind: "removed", defect: { ...before, id: null } },
    ...notes.map(({ id, kind }) => ({
      to,
      kind: ["chase", "stillToDo"].includes(kind) ? kind : "returned",
      noteId: id,
    })),
  ];
}

module.exports = {
  assign: {
    async lookUp(defect, facts, { lookups }) {
      const { id, name } = await chooseContractor(defect, facts, lookups);
      return { contractorId: id, contractorName: name };
    },

    async follow({ before, after, facts: { contractorName, targetDate } }, { lookups }) {
      const ofTarget = (to) => (targetDate ? [{ to, kind: "target", detail: { targetDate } }] : []);
      const toContractors = changesHands(before, after)
        ? await handOverNotices(before, lookups)
        : ofTarget("contractor");
      return {
        detail: { contractorName, targetDate },
        tell: [...toContractors, ...ofTarget("owner")],
      };
    },
  },
};
