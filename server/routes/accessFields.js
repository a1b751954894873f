// Schemas for what people send to prove, or say, who they are.

const { z } = require("zod");
const { emailProblem, passwordProblem } = require("../../rules/inputs");
const { phoneProblem } = require("../../rules/setupInputs");
const { obeying } = require("./fields");

const SECRET_LENGTH = 1000;

const email = z.string().trim().toLowerCase().check(obeying(emailProblem));
const phone = z
  .string()
  .trim()
  .check(obeying(phoneProblem))
  .transform((number) => number || null)
  .nullable();

/** A password, code or token that is checked against what is stored. */
const secret = z.string().max(SECRET_LENGTH);
const newPassword = z.string().check(obeying(passwordProblem));

const encoded = z.string().max(20_000);

/**
 * What an authenticator answers, on making a passkey or on signing in with one. The phone apps give
 * null for a part that a browser leaves out.
 */
const passkey = z.object({
  id: encoded,
  rawId: encoded,
  type: z.literal("public-key"),
  response: z.object({
    clientDataJSON: encoded,
    attestationObject: encoded.nullish(),
    authenticatorData: encoded.nullish(),
    signature: encoded.optional(),
  }),
});

/** A browser asks for its refresh token as a cookie that its scripts cannot read. */
const useCookie = z.boolean().optional();

module.exports = { email, phone, secret, newPassword, passkey, useCookie };
