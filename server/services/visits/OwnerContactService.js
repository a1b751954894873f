// What staff need to reach a unit's owners: who they are, and what to remind them of.

const { UNDER_REPAIR } = require("../../../rules/statusFlow");
const { inTimeOrder, isAhead, openTimesOf } = require("../../../rules/visitOffers");
const db = require("../../database");
const BookingListService = require("../bookings/BookingListService");
const MailQueue = require("../mail/MailQueue");
const UnitAccessService = require("./UnitAccessService");

const ownersOf = (unitId) =>
  db.rows(
    `SELECT u.id, u.display_name, u.email, u.phone, u.last_seen_at,
       CASE WHEN NOT $enabled::boolean THEN 'noServer' WHEN NOT u.mail_notices THEN 'turnedOff'
         ELSE coalesce((SELECT nullif(mail_state, 'sent') FROM ${MailQueue.statesOf("notices")} mail
           WHERE about = u.id::text AND mail_state <> 'queued'), 'on') END AS mailing
     FROM memberships m JOIN users u ON u.id = m.user_id
     WHERE m.unit_id = $unitId AND m.ended_at IS NULL ORDER BY m.created_at, m.id`,
    { unitId, enabled: MailQueue.enabled },
  );

async function mattersAt(unitId, now) {
  const open = await db.rows(
    `SELECT status, visit_at, offered_times FROM defects
     WHERE unit_id = $unitId AND status <> 'closed'`,
    { unitId },
  );
  const jobs = open.filter(({ status }) => UNDER_REPAIR.includes(status));
  const visits = jobs.map(({ visitAt }) => visitAt).filter((at) => at && isAhead(at, now));
  const bookings = await BookingListService.ofUnit(unitId);
  return {
    toConfirm: open.filter(({ status }) => status === "done").length,
    hasOffer: jobs.some((job) => openTimesOf(job, now).length > 0),
    visits: inTimeOrder(visits),
    bookings: bookings.filter((each) => each.status === "booked" && isAhead(each.startsAt, now)),
  };
}

class OwnerContactService {
  static async find(caller, unitId) {
    const { ref, developmentId } = await UnitAccessService.find(caller, unitId);
    const { name, timezone } = await db.models.Development.findByPk(developmentId);
    const matters = await mattersAt(unitId, new Date());
    return {
      owners: await ownersOf(unitId),
      matters: { ...matters, unitRef: ref, developmentName: name, timezone },
    };
  }
}

module.exports = OwnerContactService;
