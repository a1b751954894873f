// The fields that the sign-in, invite and account forms share: their checks and their keyboards.

import { emailProblem, passwordProblem } from "handover-rules/inputs";
import { LIMITS } from "handover-rules/limits";

export const CHECKS = {
  email: (email) => emailProblem(email.trim()),
  displayName: (name) => (name.trim() ? null : "Enter your name."),
  knownPassword: (password) => (password ? null : "Enter your password."),
  newPassword: passwordProblem,
};

export const EMAIL = {
  label: "Email",
  inputMode: "email",
  autoComplete: "username",
  autoCapitalize: "none",
  autoCorrect: false,
};

export const NAME = {
  label: "Your name",
  autoComplete: "name",
  autoCapitalize: "words",
  maxLength: LIMITS.labelLength,
};

export const PHONE = { label: "Phone (optional)", inputMode: "tel", autoComplete: "tel" };

export const KNOWN_PASSWORD = { label: "Password", secret: true, autoComplete: "current-password" };

export const NEW_PASSWORD = {
  label: "New password",
  secret: true,
  autoComplete: "new-password",
  hint: `At least ${LIMITS.passwordMinLength} characters.`,
};
