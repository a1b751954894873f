// Where a reset link leads: a new password, and then straight in.

import { useResetPassword } from "./useAccess";
import useForm from "../../hooks/useForm";
import { Button, ErrorNotice, Text, TextField } from "../shared";
import AccessFrame from "./AccessFrame";
import { CHECKS, NEW_PASSWORD } from "./fields";
import LeaveButton from "./LeaveButton";

export default function ResetPasswordScreen({ navigation, route }) {
  const reset = useResetPassword(route.params.code);
  const form = useForm({ password: "" }, { password: CHECKS.newPassword });

  function submit() {
    if (!form.validate()) return;
    reset.mutate(form.values.password, { onSuccess: () => navigation.popToTop() });
  }

  return (
    <AccessFrame title="Choose a new password" below={<LeaveButton />}>
      <Text tone="muted">This signs you out on other devices and removes your passkeys.</Text>
      <TextField
        {...NEW_PASSWORD}
        {...form.field("password")}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <ErrorNotice error={reset.error} />
      <Button title="Save password" loading={reset.isPending} onPress={submit} />
    </AccessFrame>
  );
}
