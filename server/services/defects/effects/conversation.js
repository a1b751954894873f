// Stores a comment, a dispute or its outcome, and tells its addressee. The words stay out of the
// audit trail, which is permanent.

const { randomUUID } = require("node:crypto");
const { addresseesOf, askersOf, commentProblem } = require("../../../../rules/conversation");
const { t } = require("../../../../rules/language");
const { LIMITS } = require("../../../../rules/limits");
const { READY_COMMENTS } = require("../../../../rules/readyComments");
const { conflict, invalid } = require("../../../errors");
const CommentService = require("../CommentService");
const DefectPhotos = require("../DefectPhotos");
const MaskedCopyService = require("../MaskedCopyService");

async function requireRoom({ id }) {
  if ((await CommentService.count(id)) < LIMITS.commentsPerCase) return;
  throw conflict(
    "tooManyComments",
    t("This case is at its limit of {most} comments.", { most: LIMITS.commentsPerCase }),
  );
}

function requireSendable(defect, { role, to, note, ready, photoKeys }) {
  if (!addresseesOf(role, defect).includes(to)) {
    const message =
      role === to ? t("Choose someone else to write to.") : t("Common property has no owner.");
    throw invalid(message, { code: "noAddressee" });
  }
  const problem = commentProblem({ note, ready, photoCount: photoKeys?.length });
  if (problem) throw invalid(problem);
}

/** The id that the comment will have, and the function that writes it. */
function storing({ after, facts }, caller, to) {
  const { action: kind, note = "", ready = null, question = false, photoKeys = [], now } = facts;
  const id = randomUUID();
  const text = ready ? READY_COMMENTS[ready].text : note;
  // Ready words are never masked: a gap in a known sentence would give a name away.
  const isMasked = !ready && text !== "" && [to, caller.role].includes("contractor");
  async function write() {
    const comment = { id, kind, addressee: to, question, ready, text, at: now };
    await CommentService.add(caller, after, { ...comment, maskedText: isMasked ? "" : null });
    await DefectPhotos.add(caller, { ...after, commentId: id }, "comment", photoKeys);
    if (isMasked) await MaskedCopyService.remakeCases([after.id]);
  }
  return { id, write };
}

/** An answer also reaches a workmate or main contractor who asked, and whom the job does not name. */
async function toAsker(defect, role, notice) {
  const contractorId = await CommentService.lastAsker(defect.id, role);
  const isAnother = contractorId && contractorId !== defect.contractorId;
  return isAnother && { ...notice, defect: { ...defect, contractorId } };
}

const audited =
  (to, kind) =>
  (change, { caller }) => {
    const { id, write } = storing(change, caller, to);
    return { note: null, detail: { commentId: id }, write, tell: [{ to, kind }] };
  };

module.exports = {
  comment: {
    lookUp(defect, facts) {
      requireSendable(defect, facts);
      return requireRoom(defect);
    },

    async follow(change, { caller }) {
      const { to, question, role } = change.facts;
      const answers = askersOf(change.before, role).includes(to);
      const kind = question ? "question" : answers ? "answer" : "comment";
      const notice = { to, kind, detail: { from: role, to } };
      const asker = answers && to === "contractor" && (await toAsker(change.after, role, notice));
      return {
        unaudited: true,
        write: storing(change, caller, to).write,
        tell: asker ? [notice, asker] : [notice],
      };
    },
  },

  dispute: { lookUp: requireRoom, follow: audited("staff", "dispute") },

  uphold: { follow: audited("owner", "upheld") },
};
