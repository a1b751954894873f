// The people who have access to a development.

const PeopleSerializer = require("../../../serializers/PeopleSerializer");
const MembershipService = require("../../../services/access/MembershipService");
const PasswordResetService = require("../../../services/access/PasswordResetService");
const { byId, inDevelopment } = require("../../fields");
const { guardedRouter } = require("../../guardedRouter");

const router = guardedRouter();
const roles = ["staff"];

router.get(
  "/memberships",
  { summary: "List a development's current members", roles, query: inDevelopment },
  async ({ caller, query }) => {
    const members = await MembershipService.list(caller, query.developmentId);
    return { memberships: members.map(PeopleSerializer.membership) };
  },
);

router.get(
  "/contractors",
  { summary: "List the contractors that work can be assigned to", roles, query: inDevelopment },
  async ({ caller, query }) => {
    const members = await MembershipService.list(caller, query.developmentId, "contractor");
    return { contractors: members.map(PeopleSerializer.contractor) };
  },
);

router.delete(
  "/memberships/:id",
  { summary: "End a membership", roles, params: byId },
  async ({ caller, params }) => ({
    invitesNeedingLinks: (await MembershipService.end(caller, params.id)).map(
      PeopleSerializer.invite,
    ),
  }),
);

router.post(
  "/memberships/:id/reset-link",
  {
    summary: "Make a link that resets an owner's or contractor's password",
    roles,
    params: byId,
    status: 201,
  },
  async ({ caller, params }) => ({ reset: await PasswordResetService.issue(caller, params.id) }),
);

module.exports = router;
