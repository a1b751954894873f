// What planning a batch of changes needs to read. Each thing is read once for the whole batch.

const db = require("../../database");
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

  /** The contractor, if a current member. The lock keeps that true until the batch commits. */
  contractor(developmentId, contractorId) {
    return this.#once(`contractor ${developmentId} ${contractorId}`, () =>
      db.row(
        `SELECT u.id, coalesce(u.company_name, u.display_name) AS name
         FROM memberships m JOIN users u ON u.id = m.user_id
         WHERE m.user_id = $contractorId AND m.development_id = $developmentId
           AND m.ended_at IS NULL AND u.role = 'contractor'
         FOR SHARE OF m`,
        { developmentId, contractorId },
      ),
    );
  }

  async usualContractorId({ developmentId, category }) {
    const usual = await this.#once(`usual ${developmentId} ${category}`, () =>
      db.models.UsualContractor.findOne({ where: { developmentId, category }, raw: true }),
    );
    return usual?.contractorId ?? null;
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
