// The firm that usually takes each category or item, and assigning to it at lodgement.

const { t } = require("../../../rules/language");
const db = require("../../database");
const { Refusal, invalid } = require("../../errors");
const Caller = require("../Caller");
const { hasWorkers, lockFirm } = require("../firms/firmRows");
const CaseBatch = require("./CaseBatch");

class UsualContractorService {
  /** A choice lapses while its firm has no workers. `item` is null for a whole category. */
  static async list(caller, developmentId) {
    caller.siteOf(developmentId);
    const choices = await db.rows(
      `SELECT category, nullif(item, '') AS item, firm_id, contractor_id FROM usual_contractors u
       WHERE development_id = $developmentId AND ${hasWorkers("u.firm_id")} ORDER BY category, item`,
      { developmentId },
    );
    const turnedOn = await db.row(
      `SELECT u.display_name FROM developments site JOIN users u ON u.id = assigns_at_lodgement_by
       WHERE site.id = $developmentId`,
      { developmentId },
    );
    return { choices, turnedOnBy: turnedOn?.displayName ?? null };
  }

  /** With neither a firm nor a contractor, it clears the choice. */
  static async choose(caller, { developmentId, category, item, firmId, contractorId = null }) {
    caller.siteOf(developmentId);
    const key = { developmentId, category, item: item ?? "" };
    const { UsualContractor } = db.models;
    await db.transaction(async () => {
      if (!firmId && !contractorId) return UsualContractor.destroy({ where: key });
      const firm = await lockFirm(developmentId, { firmId, contractorId });
      if (!firm || (contractorId && !firm.workers.has(contractorId))) {
        throw invalid(t("Choose a contractor who works on this development."));
      }
      return UsualContractor.upsert({ ...key, firmId: firm.id, contractorId });
    });
  }

  static async setAssigningAtLodgement(caller, { developmentId, on }) {
    caller.siteOf(developmentId);
    await db.rows(
      "UPDATE developments SET assigns_at_lodgement_by = $by WHERE id = $developmentId",
      { developmentId, by: on ? caller.id : null },
    );
  }

  /**
   * Gives new defects to their usual firms, in the name of whoever turned that on, if anyone has.
   * Call inside the transaction that lodges them.
   */
  static async assignAtLodgement({ developmentId, timezone, assignsAtLodgementBy: id }, ids) {
    if (!id) return;
    const staff = new Caller({ id, role: "staff", memberships: [{ developmentId, timezone }] });
    const batch = await CaseBatch.lock(staff, ids);
    for (const defect of batch.defects) {
      await batch
        .plan(defect, { action: "assign", usual: true, automatic: true })
        .catch((error) => {
          // One with no usual firm waits in the queue.
          if (!(error instanceof Refusal)) throw error;
        });
    }
    await batch.save();
  }
}

module.exports = UsualContractorService;
