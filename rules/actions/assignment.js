// Giving a job to a contractor, and taking it back.

const { UNDER_REPAIR, only } = require("./terms");

const staysWithHolder = (defect, { contractorId }) =>
  UNDER_REPAIR.includes(defect.status) && contractorId === defect.contractorId;

module.exports = {
  assign: {
    by: only("staff"),
    from: ["lodged", ...UNDER_REPAIR],
    change: (defect, facts) => ({
      status: staysWithHolder(defect, facts) ? defect.status : "assigned",
      contractorId: facts.contractorId,
      targetDate: facts.targetDate,
    }),
    related: (defect, { contractorName }) => ({ contractorName }),
    soAlready: (defect, facts) =>
      staysWithHolder(defect, facts) && !facts.targetDate && !facts.note,
  },

  // Its contractor has left the development.
  release: { by: only("staff"), from: UNDER_REPAIR, to: "lodged" },
};
