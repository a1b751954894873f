// Changes the password, or sets a first one on an account that has only passkeys.

import { useChangePassword } from "./useAccount";
import useForm from "../../hooks/useForm";
import { CHECKS, KNOWN_PASSWORD, NEW_PASSWORD } from "../access/fields";
import { Button, Dialog, ErrorNotice, TextField, useToast } from "../shared";

export default function PasswordModal({ user, onClose }) {
  const toast = useToast();
  const change = useChangePassword();
  const form = useForm(
    { currentPassword: "", password: "" },
    {
      ...(user.hasPassword && { currentPassword: CHECKS.knownPassword }),
      password: CHECKS.newPassword,
    },
  );

  function onSuccess() {
    toast("Password saved");
    onClose();
  }

  function submit() {
    const { currentPassword, password } = form.values;
    if (!form.validate()) return;
    change.mutate({ currentPassword: currentPassword || undefined, password }, { onSuccess });
  }

  return (
    <Dialog
      visible
      title={user.hasPassword ? "Change password" : "Set a password"}
      onDismiss={onClose}
      actions={<Button title="Save password" loading={change.isPending} onPress={submit} />}
    >
      {user.hasPassword && (
        <TextField
          {...KNOWN_PASSWORD}
          {...form.field("currentPassword")}
          label="Current password"
        />
      )}
      <TextField {...NEW_PASSWORD} {...form.field("password")} onSubmitEditing={submit} />
      <ErrorNotice error={change.error} />
    </Dialog>
  );
}
