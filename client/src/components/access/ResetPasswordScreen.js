// Where a reset link leads: a new password, and then straight in. A dead link says so at once.

import { t } from "handover-rules/language";
import { useResetLink, useResetPassword } from "./useAccess";
import useForm from "../../hooks/useForm";
import { Button, ErrorNotice, Fact, Notice, QueryState, Text, TextField } from "../shared";
import AccessFrame from "./AccessFrame";
import { CHECKS, newPasswordField } from "./fields";
import LeaveButton from "./LeaveButton";
import { WaitingNotice } from "./passwordLine";

function NewPasswordForm({ email, reset, onReset }) {
  const form = useForm({
    initial: { password: "" },
    check: ({ password }) => ({ password: CHECKS.newPassword(password) }),
    save: ({ password }) => reset.mutateAsync(password, { onSuccess: onReset }),
  });
  return (
    <>
      <Fact label={t("You sign in as")}>{email}</Fact>
      <Text tone="muted">
        {t("This signs you out on other devices and removes your passkeys.")}
      </Text>
      <TextField {...newPasswordField()} {...form.text("password")} enterKeyHint="go" />
      <WaitingNotice mutation={reset} />
      <ErrorNotice error={form.error} />
      <Button title={t("Save password")} loading={form.saving} onPress={form.submit} />
    </>
  );
}

function ResetLink({ code, navigation }) {
  const query = useResetLink(code);
  const reset = useResetPassword(code);
  const refusal = [query.error, reset.error].find((error) => error?.code === "resetInvalid");
  if (refusal) {
    return (
      <>
        <Notice tone="danger">{refusal.message}</Notice>
        <Button
          title={t("Ask for a new link")}
          onPress={() => navigation.replace("ForgotPassword")}
        />
      </>
    );
  }
  return (
    <QueryState query={query}>
      {({ email }) => (
        <NewPasswordForm email={email} reset={reset} onReset={() => navigation.popToTop()} />
      )}
    </QueryState>
  );
}

export default function ResetPasswordScreen({ navigation, route: { params } }) {
  return (
    <AccessFrame title={t("Choose a new password")} below={<LeaveButton />}>
      <ResetLink key={params.code} code={params.code} navigation={navigation} />
    </AccessFrame>
  );
}
