// Where a reset link leads: a new password, and then straight in.

import { useResetPassword } from "./useAccess";
import useForm from "../../hooks/useForm";
import { Button, ErrorNotice, Text, TextField } from "../shared";
import AccessFrame from "./AccessFrame";
import { CHECKS, NEW_PASSWORD } from "./fields";
import LeaveButton from "./LeaveButton";

export default function ResetPasswordScreen({ navigation, route }) {
  const reset = useResetPassword(route.params.code);
  const form = useForm({
    initial: { password: "" },
    check: ({ password }) => ({ password: CHECKS.newPassword(password) }),
    save: ({ password }) => reset.mutateAsync(password, { onSuccess: () => navigation.popToTop() }),
  });

  return (
    <AccessFrame title="Choose a new password" below={<LeaveButton />}>
      <Text tone="muted">This signs you out on other devices and removes your passkeys.</Text>
      <TextField {...NEW_PASSWORD} {...form.text("password")} enterKeyHint="go" />
      <ErrorNotice error={form.error} />
      <Button title="Save password" loading={form.saving} onPress={form.submit} />
    </AccessFrame>
  );
}
