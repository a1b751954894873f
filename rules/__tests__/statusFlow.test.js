const fc = require("fast-check");
const { afterAction } = require("../caseModel");
const { mayAct, waitingOn } = require("../statusFlow");

const ROLES = ["owner", "staff", "contractor"];
const FORWARD = ["assign", "start", "markDone", "confirm"];
const ACTIONS = [...FORWARD, "reject", "withdraw", "close", "reopen", "release", "chase", "cantDo"];
const FACTS = { firmId: "ace", now: "2027-01-07T04:00:00.000Z", timezone: "Asia/Singapore" };
const attempts = fc.array(
  fc.tuple(fc.constantFrom(...ACTIONS), fc.constantFrom(...ROLES), fc.boolean()),
  { minLength: 60, maxLength: 200 },
);

test("whatever is tried, the one waited for can move on and no contractor closes a case", () => {
  fc.assert(
    fc.property(fc.boolean(), attempts, (isCommon, tried) => {
      let defect = { status: "lodged", round: 1, isCommon };
      for (const [action, role, firmLeft] of tried) {
        if (!mayAct(action, role, defect)) continue;
        const next = afterAction(defect, action, { ...FACTS, firmLeft });
        expect(next.round - defect.round).toBe(["reject", "reopen"].includes(action) ? 1 : 0);
        if (next.status === "closed") expect(role).not.toBe("contractor");
        else expect(FORWARD.some((step) => mayAct(step, waitingOn(next), next))).toBe(true);
        defect = next;
      }
    }),
    { seed: 4 },
  );
});
