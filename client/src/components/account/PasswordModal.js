// Changes the password, or sets a first one on an account that has only passkeys.

import { t } from "handover-rules/language";
import { useChangePassword } from "./useAccount";
import useForm from "../../hooks/useForm";
import { CHECKS, knownPasswordField, newPasswordField } from "../access/fields";
import { WaitingNotice } from "../access/passwordLine";
import { FormDialog, TextField, useToast } from "../shared";

export default function PasswordModal({ user, onClose }) {
  const toast = useToast();
  const change = useChangePassword();
  const form = useForm({
    initial: { currentPassword: "", password: "" },
    check: ({ currentPassword, password }) => ({
      currentPassword: user.hasPassword && CHECKS.knownPassword(currentPassword),
      password: CHECKS.newPassword(password),
    }),
    save: ({ currentPassword, password }) =>
      change.mutateAsync({ currentPassword: currentPassword || undefined, password }),
    onSaved() {
      toast(t("Password saved"));
      onClose();
    },
  });

  return (
    <FormDialog
      form={form}
      title={user.hasPassword ? t("Change password") : t("Set a password")}
      action={t("Save password")}
      onDismiss={onClose}
    >
      {user.hasPassword && (
        <TextField
          {...knownPasswordField()}
          {...form.text("currentPassword")}
          label={t("Current password")}
        />
      )}
      <TextField {...newPasswordField()} {...form.text("password")} />
      <WaitingNotice mutation={change} />
    </FormDialog>
  );
}
