// Signing in and out, and resetting a password. There is no sign-up.

const { z } = require("zod");
const { msg } = require("../../../../rules/language");
const PasswordResetService = require("../../../services/access/PasswordResetService");
const SignInService = require("../../../services/access/SignInService");
const SessionService = require("../../../services/access/SessionService");
const { email, newPassword, passkey, secret, useCookie } = require("../../accessFields");
const { guardedRouter } = require("../../guardedRouter");
const inPasswordLine = require("../../passwordLine");
const { dropCookie, readCookies, refreshTokenIn, sessionReply } = require("../../sessionReply");

const router = guardedRouter();
const roles = "public";

const withRefreshToken = {
  roles,
  before: [readCookies],
  body: z
    .object({ refreshToken: secret.optional(), useCookie })
    .refine((body) => body.refreshToken || body.useCookie, "Send the refresh token."),
};

router.post(
  "/auth/sign-in",
  {
    summary: "Sign in with an email and password, or a passkey",
    roles,
    body: z
      .object({
        email: email.optional(),
        password: secret.optional(),
        passkey: passkey.optional(),
        useCookie,
      })
      .refine(
        (body) => body.passkey || (body.email && body.password),
        msg("Enter your email and password."),
      ),
  },
  inPasswordLine(async ({ body, req }, res) =>
    sessionReply(await SignInService.signIn(body, req.ip), body, res),
  ),
);

router.post(
  "/auth/passkey-options",
  { summary: "Begin signing in with a passkey", roles },
  async ({ req }) => ({ options: await SignInService.passkeyOptions(req.ip) }),
);

router.post(
  "/auth/refresh",
  { summary: "Swap a refresh token for new tokens", ...withRefreshToken },
  async (input, res) =>
    sessionReply(await SessionService.refresh(refreshTokenIn(input)), input.body, res),
);

router.post(
  "/auth/sign-out",
  { summary: "End a session", ...withRefreshToken },
  async (input, res) => {
    await SessionService.close(refreshTokenIn(input));
    if (input.body.useCookie) dropCookie(res);
  },
);

router.post(
  "/auth/forgot-password",
  { summary: "Email a link that resets a password", roles, body: z.object({ email }) },
  ({ body, req }) => PasswordResetService.request(body.email, req.ip),
);

router.post(
  "/auth/reset-preview",
  {
    summary: "See whose reset link this is, without using it",
    roles,
    body: z.object({ code: secret }),
  },
  async ({ body, req }) => ({ reset: await PasswordResetService.preview(body.code, req.ip) }),
);

router.post(
  "/auth/reset-password",
  {
    summary: "Choose a new password through a reset link",
    roles,
    body: z.object({ code: secret, password: newPassword, useCookie }),
  },
  inPasswordLine(async ({ body, req }, res) =>
    sessionReply(await PasswordResetService.complete(body, req.ip), body, res),
  ),
);

module.exports = router;
