// Keeps `defects.photo_hidden`, by which staff filter the queue. The defect must be locked already.

const db = require("../../database");
const { reachesContractors } = require("../../database/commentReaders");

const IS_HIDDEN = `EXISTS (SELECT FROM photos p JOIN media m USING (storage_key)
  WHERE p.defect_id = d.id AND p.removed_at IS NULL AND (m.withheld OR m.covers <> '[]')
    AND ${reachesContractors("p")})`;

module.exports = async function flagHidden(defectId) {
  await db.rows(
    `UPDATE defects d SET photo_hidden = NOT photo_hidden
     WHERE id = $defectId AND photo_hidden <> ${IS_HIDDEN}`,
    { defectId },
  );
};
