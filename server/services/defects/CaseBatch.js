// Changes to a set of locked defects: planned one by one, then written together with their audit
// entries and messages. One move and a thousand take the same path.

const { randomUUID } = require("node:crypto");
const ACTIONS = require("../../../rules/actions");
const { afterAction, changesHands, startsAfresh } = require("../../../rules/caseModel");
const { dayOf } = require("../../../rules/dates");
const { isSoAlready } = require("../../../rules/statusFlow");
const db = require("../../database");
const amongIds = require("../../database/amongIds");
const { insertRecords, updateRecords } = require("../../database/records");
const ReadingQueue = require("../covers/ReadingQueue");
const announce = require("../messages/announce");
const MessageCases = require("../messages/MessageCases");
const auditEntry = require("./auditEntry");
const CaseLookups = require("./CaseLookups");
const DefectPhotos = require("./DefectPhotos");
const EFFECTS = require("./effects");
const { leavesVisit, lostVisitNotices } = require("./lostVisits");

class CaseBatch {
  #caller;
  #lookups;
  #now;
  #changed = [];
  #fields = new Set();
  #entries = [];
  #jobNotes = [];
  #notices = [];
  #writes = [];
  #handedOn = [];
  #leftVisits = [];

  /** The demo plans past moves, with a clock and lookups of its own. */
  constructor(caller, defects, { now = new Date(), lookups = new CaseLookups(defects) } = {}) {
    this.#caller = caller;
    this.defects = defects;
    this.#lookups = lookups;
    this.#now = now;
  }

  /** Locks those of the defects that the caller can reach. Call inside a transaction. */
  static async lock(caller, ids) {
    const defects = await db.rows(
      `SELECT * FROM defects WHERE id ${amongIds(ids)} ORDER BY id FOR NO KEY UPDATE`,
      { ids },
    );
    return new CaseBatch(caller, defects.filter(caller.reaches, caller));
  }

  /** Adds one change, which the caller must already be allowed. A refusal adds nothing. */
  async plan(before, request) {
    const { action } = request;
    const { lookUp, follow } = EFFECTS[action] ?? {};
    const context = { caller: this.#caller, lookups: this.#lookups };
    const { timezone } = this.#caller.siteOf(before.developmentId);
    const { id: actorId, role } = this.#caller;
    const given = { ...request, actorId, role, now: this.#now, timezone };
    const facts = { ...given, ...(await lookUp?.(before, given, context)) };
    if (isSoAlready(before, action, facts)) return;

    const after = afterAction(before, action, facts);
    const effect = (await follow?.({ before, after, facts }, context)) ?? {};
    const { note = facts.note, detail, copies, write } = effect;
    this.#change(before, { ...after, ...copies }, dayOf(this.#now, timezone));
    this.#addPhotos(after, ACTIONS[action].addsPhotos, facts);
    if (write) this.#writes.push(write);
    if (facts.photoMarks) this.#writes.push(() => DefectPhotos.mark(this.#caller, after.id, facts));
    if (!effect.unaudited) this.#audit(before, after, { action, note, detail });
    await this.#tell(before, after, action, effect);
  }

  #change(before, after, changedOn) {
    const fields = Object.keys(after).filter((field) => after[field] !== before[field]);
    if (fields.length > 0) {
      [...fields, "changedOn"].forEach((field) => this.#fields.add(field));
      this.#changed.push({ ...after, changedOn });
    }
    if (before.status !== "lodged" && changesHands(before, after)) this.#handedOn.push(after.id);
  }

  #addPhotos(defect, phase, { photoKeys }) {
    if (phase && photoKeys) {
      this.#writes.push(() => DefectPhotos.add(this.#caller, defect, phase, photoKeys));
    }
  }

  #audit(before, after, entry) {
    const record = (fields) =>
      this.#entries.push(auditEntry(this.#caller, after, this.#now, fields));
    if (entry.action !== "reject") return record({ ...entry, fromStatus: before.status });
    record({ ...entry, fromStatus: before.status, toStatus: "rejected", round: before.round });
    record({ action: entry.action, fromStatus: "rejected" });
  }

  async #tell(before, defect, action, { jobNote, tell = [] }) {
    const noteId = jobNote ? randomUUID() : null;
    if (jobNote) {
      this.#jobNotes.push({
        id: noteId,
        defectId: defect.id,
        round: defect.round,
        kind: action,
        text: jobNote,
        maskedText: (await this.#lookups.masker(defect)).mask(jobNote),
        at: this.#now,
      });
    }
    for (const notice of tell) {
      this.#notices.push({ defect, noteId: notice.to === "contractor" ? noteId : null, ...notice });
    }
    if (leavesVisit(before, defect, this.#now)) this.#leftVisits.push({ before, after: defect });
    // The owner may be planning to stay home for it.
    if (startsAfresh(before, defect) && before.visitAt && new Date(before.visitAt) > this.#now) {
      this.#notices.push({ defect, to: "owner", kind: "visit", detail: { visitAt: null } });
    }
    if (defect.status === "lodged" && before.status !== "lodged") {
      this.#notices.push({ defect, to: "staff", kind: "unassigned" });
    }
  }

  /** What a contractor told staff does not follow the job to the next one. */
  async #leaveNotesBehind() {
    if (this.#handedOn.length === 0) return;
    await db.rows(
      "UPDATE job_notes SET left_behind = true WHERE defect_id = ANY($ids::uuid[]) AND kind IN ('cantDo', 'markDone')",
      { ids: this.#handedOn },
    );
  }

  /** What `save` would write, apart from photos. */
  get planned() {
    const [changed, entries, jobNotes] = [this.#changed, this.#entries, this.#jobNotes];
    return { changed, entries, jobNotes, notices: this.#notices };
  }

  /** Writes everything planned. */
  async save() {
    await updateRecords("defects", [...this.#fields], this.#changed);
    for (const write of this.#writes) await write();
    const assigned = this.#changed.filter(({ status }) => status === "assigned");
    await ReadingQueue.addCases(assigned.map(({ id }) => id));
    await insertRecords("audit_entries", this.#entries);
    await this.#leaveNotesBehind();
    await insertRecords("job_notes", this.#jobNotes);
    await MessageCases.settle(this.#changed.map(({ id }) => id));
    await MessageCases.takeFromContractors(this.#handedOn);
    const lostVisits = await lostVisitNotices(this.#leftVisits);
    await announce([...this.#notices, ...lostVisits], { actorId: this.#caller.id });
  }
}

module.exports = CaseBatch;
