// Changes to a set of locked defects: planned one by one, then written together with their audit
// entries and messages. One move and a thousand take the same path.

const { randomUUID } = require("node:crypto");
const { UNDER_REPAIR, outcomeOf, waitingOn } = require("../../../rules/statusFlow");
const db = require("../../database");
const { insertRecords, updateRecords } = require("../../database/records");
const announce = require("../messages/announce");
const auditEntry = require("./auditEntry");
const CaseLookups = require("./CaseLookups");

const EFFECTS = { ...require("./moveEffects"), ...require("./editEffects") };
const FRESH_ROUND = { visitAt: null, doneOn: null, remindedAt: null, blockedReason: null };

const defined = (patch = {}) =>
  Object.fromEntries(Object.entries(patch).filter(([, value]) => value !== undefined));

const isHandedOn = (before, after) =>
  after.round !== before.round || after.contractorId !== before.contractorId;

/** Brings the fields that follow from status, round and contractor into line. */
function settle(before, changed, now) {
  const after = { ...changed };
  if (after.status === "lodged") after.contractorId = null;
  const handedOn = isHandedOn(before, after);
  if (handedOn) Object.assign(after, FRESH_ROUND);
  if (!UNDER_REPAIR.includes(after.status)) after.blockedReason = null;
  if (after.status === "closed")
    Object.assign(after, { closedAt: before.closedAt ?? now, visitAt: null });
  else Object.assign(after, { closedAt: null, closedHow: null });
  if (handedOn || waitingOn(after) !== waitingOn(before)) after.waitingSince = now;
  return after;
}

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
      "SELECT * FROM defects WHERE id = ANY($ids::uuid[]) ORDER BY id FOR NO KEY UPDATE",
      { ids },
    );
    return new CaseBatch(caller, defects.filter(caller.reaches, caller));
  }

  /** Adds one change, which the caller must already be allowed. A refusal adds nothing. */
  async plan(before, request) {
    const { action, note } = request;
    const [caller, lookups, now] = [this.#caller, this.#lookups, this.#now];
    const { timezone } = caller.siteOf(before.developmentId);
    const effect = await EFFECTS[action](before, request, { caller, lookups, now, timezone });

    let outcome = outcomeOf(action, before);
    if (outcome.round > before.round) {
      const contractor = await lookups.contractor(before.developmentId, before.contractorId);
      outcome = outcomeOf(action, before, { hasContractor: Boolean(contractor) });
    }
    const after = settle(before, { ...before, ...outcome, ...defined(effect.patch) }, now);

    const changedFields = Object.keys(after).filter((field) => after[field] !== before[field]);
    changedFields.forEach((field) => this.#fields.add(field));
    if (changedFields.length > 0) this.#changed.push(after);
    if (effect.write) this.#writes.push(effect.write);
    this.#audit(before, after, { action, note, detail: effect.detail });
    await this.#tell(before, after, action, effect);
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
    // The owner may be planning to stay home for it.
    if (isHandedOn(before, defect) && before.visitAt && new Date(before.visitAt) > this.#now) {
      this.#notices.push({ defect, to: "owner", kind: "visit", detail: { visitAt: null } });
    }
    if (defect.status === "lodged" && before.status !== "lodged") {
      this.#notices.push({ defect, to: "staff", kind: "unassigned" });
    }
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
    await insertRecords("audit_entries", this.#entries);
    await insertRecords("job_notes", this.#jobNotes);
    await announce(this.#notices, { actorId: this.#caller.id });
  }
}

module.exports = CaseBatch;
