// Staff invite owners, contractors and other staff.

const { z } = require("zod");
const PeopleSerializer = require("../../../serializers/PeopleSerializer");
const InviteService = require("../../../services/access/InviteService");
const MailQueue = require("../../../services/mail/MailQueue");
const { email } = require("../../accessFields");
const { byId, id, inDevelopment, label } = require("../../fields");
const { EVERY_ROLE, guardedRouter } = require("../../guardedRouter");
const { listIn, pastedList } = require("../../pastedList");
const sendCsv = require("../../sendCsv");

const router = guardedRouter();
const roles = ["staff"];
const role = z.enum(EVERY_ROLE);

const one = async (found) => ({ invite: PeopleSerializer.invite(await found) });

router.post(
  "/invites",
  {
    summary: "Invite one person",
    roles,
    body: inDevelopment.extend({
      email,
      role,
      unitId: id.nullish(),
      name: label.nullish(),
      companyName: label.nullish(),
    }),
    status: 201,
  },
  ({ caller, body }) => one(InviteService.create(caller, body)),
);

router.post(
  "/invites/import",
  {
    summary: "Invite everyone on a pasted list, or nobody",
    roles,
    query: inDevelopment.extend({ role: role.default("owner"), requestId: id.optional() }),
    ...pastedList,
    status: 201,
  },
  async ({ caller, query, req }) => {
    const { invites, skipped } = await InviteService.importList(caller, query, await listIn(req));
    return { invites: invites.map(PeopleSerializer.invite), skipped };
  },
);

router.get(
  "/invites",
  { summary: "List a development's invites with their state", roles, query: inDevelopment },
  async ({ caller, query }) => ({
    invites: (await InviteService.list(caller, query.developmentId)).map(PeopleSerializer.invite),
    mailEnabled: MailQueue.enabled,
  }),
);

router.post(
  "/invites/retry-mail",
  { summary: "Try again every email that failed or is delayed", roles, body: inDevelopment },
  async ({ caller, body }) => ({
    retried: await InviteService.retryMail(caller, body.developmentId),
  }),
);

for (const [action, summary] of Object.entries({
  share: "Make another link to a waiting invite",
  reissue: "End an invite's links and start it afresh",
  revoke: "Revoke an invite",
})) {
  router.post(`/invites/:id/${action}`, { summary, roles, params: byId }, ({ caller, params }) =>
    one(InviteService[action](caller, params.id)),
  );
}

router.get(
  "/exports/invites.csv",
  { summary: "Make and download a link to each waiting invite", roles, query: inDevelopment },
  async ({ caller, query }, res) => {
    const invites = await InviteService.shareAll(caller, query.developmentId);
    await sendCsv(res, "invites.csv", PeopleSerializer.LINK_COLUMNS, [
      invites.map(PeopleSerializer.linkRow),
    ]);
  },
);

module.exports = router;
