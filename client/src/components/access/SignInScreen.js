// Sign-in by password or passkey. There is no sign-up: accounts come from invites.

import { useRef } from "react";
import { t } from "handover-rules/language";
import { useSession } from "../../context/SessionContext";
import { useSignIn } from "./useAccess";
import useForm from "../../hooks/useForm";
import { passkeysAvailable } from "../../services/device/passkeys";
import { Button, ErrorNotice, Notice, Stack, Text, TextField } from "../shared";
import AccessFrame from "./AccessFrame";
import { CHECKS, emailField, knownPasswordField } from "./fields";
import { WaitingNotice } from "./passwordLine";

export default function SignInScreen({ navigation }) {
  const { expiredEmail } = useSession();
  const signIn = useSignIn();
  const passwordField = useRef(null);
  const form = useForm({
    initial: { email: expiredEmail ?? "", password: "" },
    check: ({ email, password }, way) =>
      way === "passkey"
        ? {}
        : { email: CHECKS.email(email), password: CHECKS.knownPassword(password) },
    save: ({ email, password }, way) =>
      signIn.mutateAsync({ email: email.trim(), password, byPasskey: way === "passkey" }),
  });
  const byPasskey = form.way === "passkey";

  return (
    <AccessFrame
      title={t("Sign in")}
      below={
        <Stack gap="xs">
          <Text variant="small" tone="muted" center>
            {t("New here? Your managing agent sends you an invite.")}
          </Text>
          <Button
            variant="text"
            title={t("I have an invite")}
            onPress={() => navigation.navigate("Invite")}
          />
        </Stack>
      }
    >
      {expiredEmail ? (
        <Notice tone="warning">
          {t("Your session has ended. Sign in again, and anything unsent will be sent.")}
        </Notice>
      ) : null}
      <TextField
        {...emailField()}
        {...form.text("email")}
        enterKeyHint="next"
        onSubmitEditing={() => passwordField.current.focus()}
      />
      <TextField
        {...knownPasswordField()}
        {...form.text("password")}
        ref={passwordField}
        enterKeyHint="go"
      />
      <WaitingNotice mutation={signIn} />
      <ErrorNotice
        error={form.error}
        onRetry={form.error?.offline && !byPasskey ? form.submit : undefined}
      />
      <Stack gap="sm">
        <Button title={t("Sign in")} loading={form.saving && !byPasskey} onPress={form.submit} />
        {passkeysAvailable() && (
          <Button
            variant="grey"
            icon="key"
            title={t("Use a passkey")}
            loading={form.saving && byPasskey}
            onPress={() => form.submit("passkey")}
          />
        )}
        <Button
          compact
          variant="text"
          title={t("Forgot password?")}
          onPress={() => navigation.navigate("ForgotPassword")}
        />
      </Stack>
    </AccessFrame>
  );
}
