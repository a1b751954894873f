// Who hears that a case is closed or sent back.

const findOriginal = require("../findOriginal");

const closing = ({ after: { closedHow } }) => ({ detail: { closedHow } });

async function findContractor({ developmentId, firmId, contractorId }, facts, { lookups }) {
  const firm = firmId && (await lookups.firm(developmentId, { firmId }));
  return { firmLeft: !firm, workerLeft: !firm?.workers.has(contractorId) };
}

const RETURNED = { to: "contractor", kind: "returned" };

module.exports = {
  confirm: { follow: closing },

  withdraw: { follow: closing },

  close: {
    lookUp: (defect, facts) => facts.duplicateOf && findOriginal(defect, facts),
    follow({ after }) {
      const kind = after.closedHow === "inspection" ? "accepted" : "closed";
      return { ...closing({ after }), tell: ["owner", "contractor"].map((to) => ({ to, kind })) };
    },
  },

  reject: {
    lookUp: findContractor,
    follow: ({ facts }) => ({ jobNote: facts.note, tell: [RETURNED] }),
  },

  stillToDo: {
    follow: ({ facts }) => ({
      jobNote: facts.note,
      tell: [{ to: "contractor", kind: "stillToDo" }],
    }),
  },

  reopen: {
    lookUp: findContractor,
    follow: ({ facts: { note, targetDate } }) => ({
      detail: { targetDate },
      jobNote: note,
      tell: [RETURNED, { to: "owner", kind: "reopened" }],
    }),
  },
};
