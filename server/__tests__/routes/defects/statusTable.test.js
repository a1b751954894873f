// Every role against every status and action. The table is written out here, apart from the rules.

const { common, defectIn, move, reread, upload } = require("../../support/defects");
const { useServer } = require("../../support/server");
const { makeSite } = require("../../support/site");

const STATUSES = ["lodged", "assigned", "inProgress", "done", "closed"];
const everyTo = (to, from) => Object.fromEntries(from.map((status) => [status, to]));

// `assign` names the contractor who has the job already, if any.
// action: [who in a unit, who on common property, { from: to }]
const TABLE = {
  assign: [
    "staff",
    "staff",
    { lodged: "assigned", assigned: "assigned", inProgress: "inProgress" },
  ],
  start: ["contractor", "contractor", everyTo("inProgress", ["assigned", "inProgress"])],
  markDone: ["contractor", "contractor", { inProgress: "done" }],
  cantDo: ["contractor", "contractor", { assigned: "assigned", inProgress: "inProgress" }],
  confirm: ["owner", "staff", { done: "closed" }],
  reject: ["owner", "staff", { done: "assigned" }],
  close: ["staff", "staff", everyTo("closed", ["lodged", "assigned", "inProgress", "done"])],
  reopen: ["staff", "staff", { ...everyTo("assigned", STATUSES), lodged: "lodged" }],
  withdraw: ["owner", null, { lodged: "closed" }],
  chase: ["staff", "staff", { assigned: "assigned", inProgress: "inProgress", done: "done" }],
};

useServer();
let site;
beforeAll(async () => {
  site = await makeSite();
});

async function fieldsFor(action, person) {
  if (action === "markDone") return { photoKeys: [await upload(person)] };
  if (action === "cantDo") return { reason: "noAccess" };
  return { note: "A reason", contractorId: site.contractor.id };
}

describe.each([
  ["a unit", false],
  ["common property", true],
])("in %s", (_, isCommon) => {
  test.each(STATUSES)("from %s", async (status) => {
    const fresh = () => defectIn(site, status, isCommon ? common(site) : {});
    let defect = await fresh();

    for (const [action, [inUnit, onCommon, moves]] of Object.entries(TABLE)) {
      for (const who of ["owner", "staff", "contractor", "otherOwner", "otherContractor"]) {
        const outOfReach =
          who.startsWith("other") ||
          (who === "owner" && isCommon) ||
          (who === "contractor" && status === "lodged");
        let expected = moves[status] ? 200 : 409;
        if (who !== (isCommon ? onCommon : inUnit)) expected = 403;
        if (outOfReach) expected = 404;

        const reply = await move(site[who], defect, action, await fieldsFor(action, site[who]));
        const after = await reread(site, defect);
        expect([who, action, reply.status, after.status]).toEqual([
          who,
          action,
          expected,
          expected === 200 ? moves[status] : status,
        ]);
        if (expected === 200) defect = await fresh();
        else expect(after.timeline).toEqual(defect.timeline);
      }
    }
  });
});
