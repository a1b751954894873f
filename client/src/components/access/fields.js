// The fields that the sign-in, invite and account forms share: their checks and their keyboards.

import { emailProblem, passwordProblem } from "handover-rules/inputs";
import { t } from "handover-rules/language";
import { LIMITS } from "handover-rules/limits";

export const CHECKS = {
  email: (email) => emailProblem(email.trim()),
  displayName: (name) => (name.trim() ? null : t("Enter your name.")),
  knownPassword: (password) => (password ? null : t("Enter your password.")),
  newPassword: passwordProblem,
};

export const emailField = () => ({
  label: t("Email"),
  inputMode: "email",
  autoComplete: "username",
  autoCapitalize: "none",
  autoCorrect: false,
});

export const nameField = () => ({
  label: t("Your name"),
  autoComplete: "name",
  autoCapitalize: "words",
  maxLength: LIMITS.labelLength,
});

export const phoneField = () => ({
  label: t("Phone (optional)"),
  inputMode: "tel",
  autoComplete: "tel",
});

export const knownPasswordField = () => ({
  label: t("Password"),
  secret: true,
  autoComplete: "current-password",
});

export const newPasswordField = () => ({
  label: t("New password"),
  secret: true,
  autoComplete: "new-password",
  hint: t("At least {count} characters.", { count: LIMITS.passwordMinLength }),
});
