// Asks for a reset link. The answer is the same whether or not the email has an account.

import { t } from "handover-rules/language";
import { useAskForReset, useInvite } from "./useAccess";
import useForm from "../../hooks/useForm";
import { Button, ErrorNotice, Notice, Text, TextField } from "../shared";
import AccessFrame from "./AccessFrame";
import { CHECKS, emailField } from "./fields";
import LeaveButton from "./LeaveButton";

function Outcome({ mailEnabled, email }) {
  return mailEnabled ? (
    <Notice tone="success" title={t("Check your email")}>
      {t(
        "If {email} has an account, a link to choose a new password will be sent to it. If none comes, your managing agent can make you one.",
        { email },
      )}
    </Notice>
  ) : (
    <Notice tone="warning" title={t("Ask your managing agent")}>
      {t(
        "This server sends no email. Your managing agent can make you a link to choose a new password. If you are staff, ask whoever runs this server.",
      )}
    </Notice>
  );
}

export default function ForgotPasswordScreen({ navigation, route }) {
  const inviteCode = route.params?.invite;
  const invite = useInvite(inviteCode).data;
  const ask = useAskForReset();
  const form = useForm({
    initial: { email: invite?.email ?? "" },
    check: ({ email }) => ({ email: CHECKS.email(email) }),
    save: ({ email }) => ask.mutateAsync(email.trim()),
  });

  const backToInvite = () => navigation.popTo("Invite", { code: inviteCode });
  const leave = inviteCode ? (
    <Button variant="text" title={t("Back to your invite")} onPress={backToInvite} />
  ) : (
    <LeaveButton />
  );

  return (
    <AccessFrame title={t("Reset your password")} below={leave}>
      {ask.isSuccess ? (
        <Outcome mailEnabled={ask.data.mailEnabled} email={ask.variables} />
      ) : (
        <>
          <Text tone="muted">{t("Enter the email that you sign in with.")}</Text>
          <TextField {...emailField()} {...form.text("email")} enterKeyHint="send" />
          <ErrorNotice error={form.error} />
          <Button title={t("Send reset link")} loading={form.saving} onPress={form.submit} />
        </>
      )}
      {inviteCode ? (
        <Text tone="muted">{t("Once you have a new password, open your invite again.")}</Text>
      ) : null}
    </AccessFrame>
  );
}
