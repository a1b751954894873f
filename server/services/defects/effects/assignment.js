// Finding the firm and worker for a job, and telling those whom it leaves and reaches.

const { changesHands } = require("../../../../rules/caseModel");
const { t } = require("../../../../rules/language");
const { forbidden, invalid } = require("../../../errors");

const notAContractor = (message) => invalid(message, { code: "notAContractor" });

const holding = (firm, contractorId) => ({
  firmId: firm.id,
  contractorName: firm.name,
  contractorId,
  workerName: firm.workers.get(contractorId),
});

async function usualHolder(defect, lookups) {
  const usual = await lookups.usualFirm(defect);
  const firm = usual && (await lookups.firm(defect.developmentId, usual));
  if (!firm) {
    throw invalid(`${defect.category} has no usual contractor.`, { code: "noUsualContractor" });
  }
  return holding(firm, firm.workers.has(usual.contractorId) ? usual.contractorId : undefined);
}

async function chosenHolder({ developmentId }, { firmId, contractorId }, lookups) {
  const firm = await lookups.firm(developmentId, { firmId, contractorId });
  if (!firm) throw notAContractor(t("Choose a contractor who works on this development."));
  if (contractorId && !firm.workers.has(contractorId)) {
    throw notAContractor(t("That person does not work for {firm}.", { firm: firm.name }));
  }
  return holding(firm, contractorId);
}

/** Tells a job's new firm or worker of it, and of what earlier holders were told in this round. */
async function arrivalNotices(before, lookups) {
  const to = "contractor";
  const notes = await lookups.notesOf(before);
  return [
    { to, kind: "assigned" },
    ...notes.map(({ id, kind }) => ({
      to,
      kind: ["chase", "stillToDo"].includes(kind) ? kind : "returned",
      noteId: id,
    })),
  ];
}

async function handOverNotices(before, after, lookups) {
  const to = "contractor";
  if (changesHands(before, after)) {
    // The earlier firm learns only that a job went, so this names no defect.
    const removed = { to, kind: "removed", defect: { ...before, id: null } };
    return [removed, ...(await arrivalNotices(before, lookups))];
  }
  if (after.contractorId === before.contractorId) return [];
  if (!after.contractorId) return [{ to, kind: "unnamed" }];
  const toEarlier = before.contractorId ? [{ to, kind: "workmate", defect: before }] : [];
  return [...toEarlier, ...(await arrivalNotices(before, lookups))];
}

async function handOver({ before, after, facts }, { lookups }) {
  const { contractorName, workerName, targetDate, automatic, explainsTarget } = facts;
  const sides = changesHands(before, after) ? ["owner"] : ["contractor", "owner"];
  const ofTarget = (to) => (targetDate ? [{ to, kind: "target", detail: { targetDate } }] : []);
  return {
    detail: { contractorName, workerName, targetDate, automatic, explainsTarget },
    tell: [...(await handOverNotices(before, after, lookups)), ...sides.flatMap(ofTarget)],
  };
}

module.exports = {
  assign: {
    lookUp: (defect, facts, { lookups }) =>
      facts.usual ? usualHolder(defect, lookups) : chosenHolder(defect, facts, lookups),
    follow: handOver,
  },

  passOn: {
    async lookUp({ developmentId }, { firmId }, { caller, lookups }) {
      const site = caller.siteOf(developmentId);
      if (site.firmIds.length === 1)
        throw forbidden(t("Only a main contractor can pass a job on."));
      const firm = site.firmIds.includes(firmId) && (await lookups.firm(developmentId, { firmId }));
      if (!firm)
        throw notAContractor(t("Choose one of your firms that has a worker on this site."));
      return holding(firm);
    },
    follow: handOver,
  },

  giveTo: {
    lookUp: (defect, { contractorId }, { lookups }) =>
      chosenHolder(defect, { firmId: defect.firmId, contractorId }, lookups),
    follow: handOver,
  },

  workerLeft: { follow: handOver },
};
