// Changes the password, or sets a first one on an account that has only passkeys.

import { useChangePassword } from "./useAccount";
import useForm from "../../hooks/useForm";
import { CHECKS, KNOWN_PASSWORD, NEW_PASSWORD } from "../access/fields";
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
      toast("Password saved");
      onClose();
    },
  });

  return (
    <FormDialog
      form={form}
      title={user.hasPassword ? "Change password" : "Set a password"}
      action="Save password"
      onDismiss={onClose}
    >
      {user.hasPassword && (
        <TextField {...KNOWN_PASSWORD} {...form.text("currentPassword")} label="Current password" />
      )}
      <TextField {...NEW_PASSWORD} {...form.text("password")} />
      <WaitingNotice mutation={change} />
    </FormDialog>
  );
}
