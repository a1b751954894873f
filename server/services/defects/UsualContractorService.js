// The contractor who usually takes each category of defect.

const db = require("../../database");
const { invalid } = require("../../errors");
const CaseLookups = require("./CaseLookups");

class UsualContractorService {
  /** A choice lapses while its contractor is not a member of the development. */
  static list(caller, developmentId) {
    caller.siteOf(developmentId);
    return db.rows(
      `SELECT u.category, u.contractor_id FROM usual_contractors u
       JOIN memberships m ON m.user_id = u.contractor_id AND m.development_id = u.development_id
       WHERE u.development_id = $developmentId AND m.ended_at IS NULL ORDER BY u.category`,
      { developmentId },
    );
  }

  /** A null contractor clears the choice. */
  static async choose(caller, { developmentId, category, contractorId }) {
    caller.siteOf(developmentId);
    const { UsualContractor } = db.models;
    if (!contractorId) {
      await UsualContractor.destroy({ where: { developmentId, category } });
    } else if (await new CaseLookups([]).contractor(developmentId, contractorId)) {
      await UsualContractor.upsert({ developmentId, category, contractorId });
    } else {
      throw invalid("Choose a contractor who works on this development.");
    }
  }
}

module.exports = UsualContractorService;
