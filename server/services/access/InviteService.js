// Staff's side of invites: making, listing, sharing, reissuing and revoking them.

const { parseInviteList, placeKey } = require("../../../rules/inviteList");
const db = require("../../database");
const once = require("../../database/once");
const withNamedLock = require("../../database/withNamedLock");
const { conflict, invalid, notFound } = require("../../errors");
const Caller = require("../Caller");
const OwnerNameService = require("../defects/OwnerNameService");
const MailQueue = require("../mail/MailQueue");
const refuseBadLines = require("../setup/refuseBadLines");
const UnitService = require("../setup/UnitService");
const { hashOf } = require("./codes");
const {
  WAITING,
  endLinks,
  findInvites,
  linksTo,
  openInvites,
  otherRole,
  withNewLinks,
} = require("./inviteRows");

/** Changes one development's invites at a time. Staff who left while they waited get no link. */
const changeInvites = (caller, developmentId, work) =>
  withNamedLock(`people:${developmentId}`, async () => {
    (await Caller.ofUser(caller.id)).siteOf(developmentId);
    return work();
  });

/** Which of these people have an account in another role, and which are members already. */
async function standingOf(people, { developmentId, role }) {
  const accounts = await db.rows(
    `SELECT u.email, u.role, m.id AS membership_id, m.unit_id FROM users u
     LEFT JOIN memberships m
       ON m.user_id = u.id AND m.development_id = $developmentId AND m.ended_at IS NULL
     WHERE u.email = ANY($emails)`,
    { developmentId, emails: people.map(({ email }) => email) },
  );
  const others = new Set(accounts.filter((each) => each.role !== role).map(({ email }) => email));
  const members = new Set(accounts.filter((each) => each.membershipId).map(placeKey));
  return {
    hasOtherRole: ({ email }) => others.has(email),
    isMember: (person) => members.has(placeKey(person)),
  };
}

const rememberOwners = (people) =>
  OwnerNameService.rememberAll(
    people
      .filter(({ unitId }) => unitId)
      .map(({ unitId, name, email, alsoKnown = [] }) => ({
        unitId,
        known: [name, email, ...alsoKnown],
      })),
  );

/** Opens the invites, queues their mail and gives their ids. */
async function open(people, { developmentId, role }) {
  const ids = await openInvites(people, { developmentId, role });
  await MailQueue.add("invite", ids, { developmentId, urgent: ids.length === 1 });
  return ids;
}

async function inviteOne(caller, details) {
  const { email, unitId, name, companyName } = details;
  const person = { email, unitId, name, companyName };
  const { hasOtherRole, isMember } = await standingOf([person], details);
  if (hasOtherRole(person)) throw otherRole(email);
  if (isMember(person)) throw conflict("alreadyMember", `${email} already has access.`);
  await rememberOwners([person]);
  return (await linksTo(await open([person], details), caller.id))[0];
}

/** Runs `work` on one of the caller's invites, while nobody can accept it. */
async function withUnusedInvite(caller, id, work) {
  const [seen] = await findInvites("i.id = $id", { id });
  caller.inScope(seen, "invite");
  return changeInvites(caller, seen.developmentId, async () => {
    const [invite] = await findInvites("i.id = $id", { id });
    if (!invite) throw notFound("invite");
    if (invite.usedAt) throw conflict("inviteUsed", "This invite has already been accepted.");
    return work(invite);
  });
}

const waitingInvites = (developmentId) =>
  findInvites(`i.development_id = $developmentId AND ${WAITING}`, { developmentId });

async function inviteListed(caller, { developmentId, role }, text) {
  const units = await UnitService.list(caller, developmentId);
  const { records, problems } = parseInviteList(text, role, units);
  const { hasOtherRole, isMember } = await standingOf(records, { developmentId, role });
  const clashes = records
    .filter(hasOtherRole)
    .map(({ line, email }) => ({ line, error: otherRole(email).message }));
  refuseBadLines([...problems, ...clashes]);

  const waiting = (await waitingInvites(developmentId)).filter((each) => each.role === role);
  const invited = new Set(waiting.map(placeKey));
  const fresh = records.filter((person) => !isMember(person) && !invited.has(placeKey(person)));
  await rememberOwners(records);
  return {
    ids: await open(fresh, { developmentId, role }),
    skipped: records.length - fresh.length,
  };
}

class InviteService {
  /** Invites one person. If they have an unused invite already, it is renewed. */
  static create(caller, details) {
    const { developmentId, role, unitId } = details;
    caller.siteOf(developmentId);
    if ((role === "owner") !== Boolean(unitId)) {
      const problem = unitId ? "Only owners are invited to a unit." : "Choose the owner's unit.";
      throw invalid(problem, { field: "unitId" });
    }
    return changeInvites(caller, developmentId, async () => {
      if (unitId && !(await db.models.Unit.count({ where: { id: unitId, developmentId } }))) {
        throw notFound("unit");
      }
      return inviteOne(caller, details);
    });
  }

  /**
   * Invites everyone on a pasted list, or nobody. Members and people with a waiting invite are
   * skipped, so the same list can be pasted again as it grows.
   * @returns {Promise<{ invites: object[], skipped: number }>}
   */
  static importList(caller, { developmentId, role, requestId }, text) {
    caller.siteOf(developmentId);
    const subject = `invite ${developmentId} ${role} ${hashOf(text)}`;
    return changeInvites(caller, developmentId, async () => {
      // The receipt holds ids alone, since no link may be stored.
      const { ids, skipped } = await once(caller, requestId, subject, () =>
        inviteListed(caller, { developmentId, role }, text),
      );
      return { invites: await linksTo(ids, caller.id), skipped };
    });
  }

  /** Tries again every email of a development that failed or is delayed, and gives their count. */
  static retryMail(caller, developmentId) {
    caller.siteOf(developmentId);
    return MailQueue.retryFailed(developmentId);
  }

  /** Every invite of a development, newest first. */
  static list(caller, developmentId) {
    caller.siteOf(developmentId);
    return findInvites("i.development_id = $developmentId", { developmentId });
  }

  /** Another link to a waiting invite. */
  static share(caller, id) {
    return withUnusedInvite(caller, id, async (invite) => {
      if (invite.state !== "waiting") {
        throw conflict("inviteEnded", `This invite is ${invite.state}. Reissue it instead.`);
      }
      return (await withNewLinks([invite], caller.id))[0];
    });
  }

  /** Another link to each waiting invite, for staff to send themselves. */
  static shareAll(caller, developmentId) {
    caller.siteOf(developmentId);
    return changeInvites(caller, developmentId, async () =>
      withNewLinks(await waitingInvites(developmentId), caller.id),
    );
  }

  /** Ends an invite's links and starts it afresh. */
  static reissue(caller, id) {
    return withUnusedInvite(caller, id, async (invite) => {
      await endLinks("i.id = $id", { id });
      return inviteOne(caller, invite);
    });
  }

  static revoke(caller, id) {
    return withUnusedInvite(caller, id, async () => {
      await db.rows("UPDATE invites SET revoked_at = coalesce(revoked_at, now()) WHERE id = $id", {
        id,
      });
      return (await findInvites("i.id = $id", { id }))[0];
    });
  }
}

module.exports = InviteService;
