// Giving a job to a firm and to one of its workers, and taking it back.

const { UNDER_REPAIR, only } = require("./terms");

// Work that the first release left unsent names only the person.
const staysWithFirm = (defect, { firmId, contractorId }) =>
  UNDER_REPAIR.includes(defect.status) &&
  (firmId ? firmId === defect.firmId : contractorId === defect.contractorId);

/** A job that stays with its firm keeps its worker, unless the request names another or null. */
function workerAfter(defect, facts) {
  if (facts.contractorId !== undefined) return facts.contractorId;
  return staysWithFirm(defect, facts) ? defect.contractorId : null;
}

const keepsWorker = (defect, facts) => workerAfter(defect, facts) === defect.contractorId;

const toFirm = (defect, facts) => ({
  status: staysWithFirm(defect, facts) ? defect.status : "assigned",
  firmId: facts.firmId,
  contractorId: workerAfter(defect, facts),
});

module.exports = {
  assign: {
    by: only("staff"),
    from: ["lodged", ...UNDER_REPAIR],
    change: (defect, facts) => ({ ...toFirm(defect, facts), targetDate: facts.targetDate }),
    related: (defect, { contractorName, workerName = null, ...facts }) => ({
      contractorName,
      firmName: contractorName,
      workerName: keepsWorker(defect, facts) ? undefined : workerName,
    }),
    soAlready: (defect, facts) =>
      staysWithFirm(defect, facts) &&
      keepsWorker(defect, facts) &&
      !facts.targetDate &&
      !facts.note,
  },

  passOn: {
    by: only("contractor"),
    byMainContractor: true,
    from: UNDER_REPAIR,
    change: toFirm,
    soAlready: staysWithFirm,
  },

  // A worker takes it, gives it to a workmate, or with null leaves it to anyone in the firm.
  giveTo: {
    by: only("contractor"),
    from: UNDER_REPAIR,
    change: (defect, { contractorId }) => ({ contractorId }),
    soAlready: (defect, { contractorId }) =>
      UNDER_REPAIR.includes(defect.status) && contractorId === defect.contractorId,
  },

  // Its worker has left, and the firm keeps it.
  workerLeft: { by: only("staff"), from: UNDER_REPAIR, change: () => ({ contractorId: null }) },

  // Its firm's last worker has left.
  release: { by: only("staff"), from: UNDER_REPAIR, to: "lodged" },
};
