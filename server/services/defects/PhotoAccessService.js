// Decides who may see a photo, a signature or a plan.

const db = require("../../database");
const { notFound } = require("../../errors");
const PlanService = require("../plans/PlanService");
const CommentService = require("./CommentService");
const EarlierOwners = require("./EarlierOwners");
const JobService = require("./JobService");

const find = (key) =>
  db.row(
    `SELECT m.storage_key <> $key AS is_copy, m.attached, m.uploaded_by, p.defect_id, p.comment_id,
       m.copy_key = $key AND NOT m.withheld AS is_for_contractors,
       (SELECT development_id FROM plans WHERE storage_key = m.storage_key) AS plan_of,
       coalesce(p.taken_at, i.signed_at) AS at,
       coalesce(d.development_id, u.development_id) AS development_id,
       coalesce(d.unit_id, u.id) AS unit_id
     FROM media m
     LEFT JOIN photos p USING (storage_key)
     LEFT JOIN defects d ON d.id = p.defect_id
     LEFT JOIN LATERAL (SELECT unit_id, signed_at FROM inspections
       WHERE p.id IS NULL AND signature_key = m.storage_key LIMIT 1) i ON true
     LEFT JOIN units u ON u.id = i.unit_id
     WHERE m.storage_key = $key OR m.copy_key = $key AND NOT m.withheld`,
    { key },
  );

async function maySee(caller, media, key) {
  if (!media.attached) return media.uploadedBy === caller.id;
  if (media.planOf) return PlanService.maySee(caller, key, media.planOf);
  if (media.commentId && !(await CommentService.mayRead(caller, media.commentId))) return false;
  if (EarlierOwners.precedes(caller, media.unitId, media.at)) {
    return Boolean(media.defectId) && media.isForContractors;
  }
  if (caller.role !== "contractor") return caller.reaches(media);
  const job = await JobService.find(caller, media.defectId);
  if (media.commentId) return Boolean(job) && media.isForContractors;
  return Boolean(job?.photos.some(({ storageKey }) => storageKey === key));
}

class PhotoAccessService {
  /**
   * Throws a 404 unless the caller may see the image now. A job lists only its photos' copies.
   * @returns {Promise<{ isCopy: boolean }>} whether the key names a photo's covered copy
   */
  static async requireAccess(caller, key) {
    const media = caller && (await find(key));
    if (!media || !(await maySee(caller, media, key))) throw notFound("photo");
    return { isCopy: media.isCopy };
  }
}

module.exports = PhotoAccessService;
