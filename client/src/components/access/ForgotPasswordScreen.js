// Asks for a reset link. The answer is the same whether or not the email has an account.

import { useAskForReset } from "./useAccess";
import useForm from "../../hooks/useForm";
import { Button, ErrorNotice, Notice, Text, TextField } from "../shared";
import AccessFrame from "./AccessFrame";
import { CHECKS, EMAIL } from "./fields";
import LeaveButton from "./LeaveButton";

function Outcome({ mailEnabled, email }) {
  return mailEnabled ? (
    <Notice tone="success" title="Check your email">
      {`If ${email} has an account, a link to choose a new password is on its way.`}
    </Notice>
  ) : (
    <Notice tone="warning" title="Ask your managing agent">
      This server sends no email. Your managing agent can get you a link to choose a new password.
    </Notice>
  );
}

export default function ForgotPasswordScreen() {
  const ask = useAskForReset();
  const form = useForm({
    initial: { email: "" },
    check: ({ email }) => ({ email: CHECKS.email(email) }),
    save: ({ email }) => ask.mutateAsync(email.trim()),
  });

  return (
    <AccessFrame title="Reset your password" below={<LeaveButton />}>
      {ask.isSuccess ? (
        <Outcome mailEnabled={ask.data.mailEnabled} email={ask.variables} />
      ) : (
        <>
          <Text tone="muted">Enter the email that you sign in with.</Text>
          <TextField {...EMAIL} {...form.text("email")} enterKeyHint="send" />
          <ErrorNotice error={form.error} />
          <Button title="Send reset link" loading={form.saving} onPress={form.submit} />
        </>
      )}
    </AccessFrame>
  );
}
