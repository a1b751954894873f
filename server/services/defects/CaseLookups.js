// What planning a batch of changes needs to read. Each thing is read once for the whole batch.

const db = require("../../database");
const { hasWorkers, lockFirm } = require("../firms/firmRows");
const HolidayService = require("../holidays/HolidayService");
const { describeDefect } = require("./describeDefect");
const OwnerNameService = require("./OwnerNameService");

class CaseLookups {
  #defects;
  #known = new Map();

  constructor(defects) {
    this.#defects = defects;
  }

  #once(key, read) {
    if (!this.#known.has(key)) this.#known.set(key, read());
    return this.#known.get(key);
  }

  /** The firm with `firmId`, or that of `contractorId`, if it has workers: see `lockFirm`. */
  firm(developmentId, { firmId, contractorId }) {
    return this.#once(`firm ${developmentId} ${firmId ?? contractorId}`, () =>
      lockFirm(developmentId, { firmId, contractorId }),
    );
  }

  /** The `{ firmId, contractorId }` that usually takes this item, or else its category. */
  usualFirm({ developmentId, category, item }) {
    return this.#once(`usual ${developmentId} ${category}\n${item}`, () =>
      db.row(
        `SELECT firm_id, contractor_id FROM usual_contractors u
         WHERE development_id = $developmentId AND category = $category AND item IN ($item, '')
           AND ${hasWorkers("u.firm_id")}
         ORDER BY item = '' LIMIT 1`,
        { developmentId, category, item },
      ),
    );
  }

  holidayName(developmentId, day) {
    return this.#once(`holiday ${developmentId} ${day}`, () =>
      HolidayService.nameOn(developmentId, day),
    );
  }

  description(developmentId, { catalogueItemId, room }) {
    return this.#once(`item ${developmentId} ${catalogueItemId} ${room}`, () =>
      describeDefect(developmentId, { catalogueItemId, room }),
    );
  }

  async masker(defect) {
    const maskerOf = await this.#once("maskers", () => OwnerNameService.maskers(this.#defects));
    return maskerOf(defect);
  }

  /** What earlier holders of a job were told in its current round. */
  async notesOf({ id, round }) {
    const notes = await this.#once("notes", () =>
      db.rows(
        `SELECT id, defect_id, round, kind FROM job_notes
         WHERE defect_id = ANY($ids::uuid[]) AND kind <> 'cantDo'`,
        { ids: this.#defects.map((defect) => defect.id) },
      ),
    );
    return notes.filter((note) => note.defectId === id && note.round === round);
  }
}

module.exports = CaseLookups;
