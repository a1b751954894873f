// What the holder of an invite link can do. The code goes in the body, so that no log holds it.

const { z } = require("zod");
const { msg } = require("../../../../rules/language");
const { MOST_UNIT_PEOPLE } = require("../../../../rules/unitPeople");
const PeopleSerializer = require("../../../serializers/PeopleSerializer");
const JoinService = require("../../../services/access/JoinService");
const { email, passkey, phone, secret, useCookie } = require("../../accessFields");
const { label } = require("../../fields");
const { guardedRouter } = require("../../guardedRouter");
const inPasswordLine = require("../../passwordLine");
const { sessionReply } = require("../../sessionReply");

const router = guardedRouter();
const roles = "public";

/** Only the first staff link, which names nobody, takes its email from here. */
const invite = z.object({ code: secret.trim(), email: email.nullish() });

const credential = z
  .object({ password: secret, passkey })
  .partial()
  .refine((given) => given.password || given.passkey, msg("Enter a password, or use a passkey."));

router.post(
  "/invites/preview",
  {
    summary: "See what an invite is for, without using it",
    roles,
    body: invite.pick({ code: true }),
  },
  async ({ body, req }) => ({
    invite: PeopleSerializer.preview(await JoinService.preview(body.code, req.ip)),
  }),
);

router.post(
  "/invites/passkey-options",
  { summary: "Begin accepting an invite with a passkey", roles, body: invite },
  async ({ body, req }) => ({ options: await JoinService.passkeyOptions(body, req.ip) }),
);

router.post(
  "/invites/accept",
  {
    summary: "Accept an invite and sign in",
    roles,
    body: invite.extend({
      displayName: label.optional(),
      phone: phone.optional(),
      people: z.array(label).max(MOST_UNIT_PEOPLE).optional(),
      credential,
      useCookie,
    }),
    status: 201,
  },
  inPasswordLine(async ({ body, req }, res) => {
    const { membershipId = null, ...session } = await JoinService.accept(body, req.ip);
    return { ...(await sessionReply(session, body, res)), membershipId };
  }),
);

module.exports = router;
