// Changing defects: one at a time, or many at once.

const { invalid } = require("../../../errors");
const DefectChangeService = require("../../../services/defects/DefectChangeService");
const { caseReply } = require("../../caseReplies");
const { transition, bulk, chase, amendment } = require("../../defectSchemas");
const { byId } = require("../../fields");
const { EVERY_ROLE, guardedRouter } = require("../../guardedRouter");

const router = guardedRouter();

function requestsIn({ targetDate, visitAt, severity, locationNote, note }) {
  const given = (...values) => values.some((value) => value !== undefined);
  const requests = [
    given(targetDate) && { action: "setTarget", targetDate, note },
    given(visitAt) && { action: "setVisit", visitAt, note },
    given(severity, locationNote) && { action: "correct", severity, locationNote, note },
  ].filter(Boolean);
  if (requests.length > 0) return requests;
  throw invalid("Send a targetDate, visitAt, severity or locationNote to change.");
}

router.post(
  "/defects/:id/transition",
  { summary: "Take one action on a defect", roles: EVERY_ROLE, params: byId, body: transition },
  async ({ caller, params, body }) => {
    await DefectChangeService.move(caller, params.id, body);
    return caseReply(caller, params.id);
  },
);

router.post(
  "/defects/:id/chase",
  { summary: "Chase whoever is late on a defect", roles: ["staff"], params: byId, body: chase },
  async ({ caller, params, body }) => {
    await DefectChangeService.move(caller, params.id, { ...body, action: "chase" });
    return caseReply(caller, params.id);
  },
);

router.patch(
  "/defects/:id",
  {
    summary: "Change a defect's target, visit, severity or location note; `note` gives the reason",
    roles: ["owner", "staff"],
    params: byId,
    body: amendment,
  },
  async ({ caller, params, body }) => {
    await DefectChangeService.moveInTurn(caller, params.id, requestsIn(body));
    return caseReply(caller, params.id);
  },
);

router.post(
  "/defects/bulk",
  { summary: "Take one action on many defects", roles: ["staff", "contractor"], body: bulk },
  ({ caller, body }) => DefectChangeService.moveMany(caller, body),
);

module.exports = router;
