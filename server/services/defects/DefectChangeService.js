// Every change to a defect after it is lodged.

const { createHash } = require("node:crypto");
const ACTIONS = require("../../../rules/actions");
const { STATUS_LABELS } = require("../../../rules/defectTerms");
const { msg, t } = require("../../../rules/language");
const { isSoAlready, refusalFor } = require("../../../rules/statusFlow");
const db = require("../../database");
const { Refusal, conflict, forbidden, notFound } = require("../../errors");
const CaseBatch = require("./CaseBatch");
const EFFECTS = require("./effects");
const finishedByWorkmate = require("./finishedByWorkmate");
const { idsAround, jobsAround } = require("./wholeUnit");
const requireNew = require("./requireNew");
const once = require("../../database/once");

const NOT_YOUR_FIRM = msg(
  "Only the firm that has this job can do that. Pass it to your own firm first.",
);
const OUTSTANDING = "Still outstanding at the joint inspection.";
const ACCEPTED = "Accepted at the joint inspection.";

const nounFor = ({ role }) => (role === "contractor" ? "job" : "case");

function wrongStatus(caller, { status }, action) {
  const state = t(STATUS_LABELS[status]).toLowerCase();
  const advice =
    action === "markDone" && status === "assigned"
      ? t("Start it before marking it done.")
      : t("That step does not apply to it now.");
  const sentence = t(
    caller.role === "contractor"
      ? "This job is {state}. {advice}"
      : "This case is {state}. {advice}",
    { state, advice },
  );
  return conflict("wrongStatus", sentence);
}

/** Plans a request that a user made, if the rules allow it. */
async function planAllowed(batch, caller, defect, request) {
  const { action, round } = request;
  const refusal = refusalFor(action, caller.role, defect, round);
  if (refusal === "role") throw forbidden();
  if (caller.role === "contractor" && !caller.worksFor(defect.firmId)) {
    if (!ACTIONS[action].byMainContractor) throw forbidden(NOT_YOUR_FIRM);
  }
  if (request.ifNew && caller.role === "staff" && !(await requireNew(defect, request))) return;
  if (refusal === "round") {
    throw conflict(
      "earlierRound",
      t(
        caller.role === "contractor"
          ? "This job has since moved to round {round}. Look at it again first."
          : "This case has since moved to round {round}. Look at it again first.",
        { round: defect.round },
      ),
    );
  }
  if (!refusal) await batch.plan(defect, request);
  else if (await finishedByWorkmate(caller, defect, action)) {
    if (action === "markDone") await batch.plan(defect, { ...request, action: "addProof" });
  } else if (!isSoAlready(defect, action, request)) throw wrongStatus(caller, defect, action);
}

/** The request is judged on the defect that it names. The firm's other jobs there follow it. */
async function moveWholeUnit(caller, id, request) {
  const batch = await CaseBatch.lock(caller, await idsAround(id));
  const defect = batch.defects.find((each) => each.id === id);
  if (!defect) throw notFound(nounFor(caller));
  const jobs = jobsAround(defect, batch.defects);
  await planAllowed(batch, caller, defect, { ...request, jobs });
  for (const job of jobs.slice(1)) await batch.plan(job, { ...request, jobs });
  await batch.save();
}

async function moveOne(caller, id, request) {
  if (ACTIONS[request.action].wholeUnit) return moveWholeUnit(caller, id, request);
  const batch = await CaseBatch.lock(caller, [id]);
  const [defect] = batch.defects;
  if (!defect) throw notFound(nounFor(caller));
  await planAllowed(batch, caller, defect, request);
  await batch.save();
}

async function moveEach(caller, ids, request) {
  const batch = await CaseBatch.lock(caller, ids);
  const defects = new Map(batch.defects.map((defect) => [defect.id, defect]));
  const refused = [];
  for (const id of ids) {
    const defect = defects.get(id);
    try {
      if (!defect) throw notFound(nounFor(caller));
      await planAllowed(batch, caller, defect, request);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const { message, code } = error;
      refused.push({ id, caseNumber: defect?.caseNumber ?? null, error: message, code });
    }
  }
  await batch.save();
  return { moved: ids.length - refused.length, refused };
}

function inspectionRequest({ status }, { accepted, note }) {
  if (accepted) {
    return status !== "closed" && { action: "close", reason: "inspection", note: note || ACCEPTED };
  }
  const action = { done: "reject", closed: "reopen" }[status] ?? "stillToDo";
  return { action, note: note || OUTSTANDING };
}

class DefectChangeService {
  /** Applies `{ action, requestId?, round?, … }` to one defect. */
  static async move(caller, id, request) {
    const prepared = await EFFECTS[request.action]?.prepare?.(caller, id, request);
    return once(caller, request.requestId, `${request.action} ${id}`, () =>
      moveOne(caller, id, { ...request, ...prepared }),
    );
  }

  /** Applies several requests to one defect, all or none. */
  static moveInTurn(caller, id, requests) {
    return db.transaction(async () => {
      for (const request of requests) await moveOne(caller, id, request);
    });
  }

  /** Applies one request to many defects, and says why for each that could not move. */
  static moveMany(caller, { ids, ...request }) {
    const digest = createHash("sha256").update(ids.join()).digest("base64url");
    return once(caller, request.requestId, `${request.action} ${digest}`, () =>
      moveEach(caller, [...new Set(ids)], { ...request, inBulk: true }),
    );
  }

  /** Carries out a signed inspection's `[{ defectId, accepted, note? }]`, inside its transaction. */
  static async applyInspection(caller, marks) {
    const byDefect = new Map(marks.map((mark) => [mark.defectId, mark]));
    const batch = await CaseBatch.lock(caller, [...byDefect.keys()]);
    for (const defect of batch.defects) {
      const request = inspectionRequest(defect, byDefect.get(defect.id));
      if (request) await batch.plan(defect, request);
    }
    await batch.save();
  }
}

module.exports = DefectChangeService;
