// The signed-in user's own details, password and passkeys.

const { z } = require("zod");
const { LANGUAGES } = require("../../../../rules/language");
const AccountSerializer = require("../../../serializers/AccountSerializer");
const AccountService = require("../../../services/access/AccountService");
const PasskeyService = require("../../../services/access/PasskeyService");
const { newPassword, passkey, phone, secret } = require("../../accessFields");
const { byId, label } = require("../../fields");
const { EVERY_ROLE: roles, guardedRouter } = require("../../guardedRouter");
const inPasswordLine = require("../../passwordLine");

const language = z.enum(Object.keys(LANGUAGES));

const router = guardedRouter();

const me = async ({ caller }) => ({
  user: AccountSerializer.user(await AccountService.profile(caller.id)),
});

router.get("/me", { summary: "Read your account and memberships", roles }, me);

router.patch(
  "/me",
  {
    summary: "Change your name, phone or the language of your mail, or turn notices on or off",
    roles,
    body: z.object({ displayName: label, phone, mailNotices: z.boolean(), language }).partial(),
  },
  async ({ caller, body }) => {
    await AccountService.update(caller, body);
    return me({ caller });
  },
);

router.post(
  "/me/password",
  {
    summary: "Change your password, and sign out your other devices",
    roles,
    body: z.object({ currentPassword: secret.optional(), password: newPassword }),
  },
  inPasswordLine(async ({ caller, body }) => {
    await AccountService.changePassword(caller, body);
    return me({ caller });
  }),
);

router.get("/me/passkeys", { summary: "List your passkeys", roles }, async ({ caller }) => ({
  passkeys: (await PasskeyService.list(caller)).map(AccountSerializer.passkey),
}));

router.post(
  "/me/passkey-options",
  { summary: "Begin adding a passkey", roles },
  async ({ caller }) => ({
    options: await AccountService.passkeyOptions(caller),
  }),
);

router.post(
  "/me/passkeys",
  { summary: "Add a passkey", roles, body: z.object({ passkey }), status: 201 },
  async ({ caller, body }) => ({
    passkey: AccountSerializer.passkey(await AccountService.addPasskey(caller, body.passkey)),
  }),
);

router.delete(
  "/me/passkeys/:id",
  { summary: "Remove a passkey", roles, params: byId },
  ({ caller, params }) => PasskeyService.remove(caller, params.id),
);

module.exports = router;
