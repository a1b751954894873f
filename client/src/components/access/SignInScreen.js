// Sign-in by password or passkey. There is no sign-up: accounts come from invites.

import { useRef } from "react";
import { useSession } from "../../context/SessionContext";
import { useSignIn } from "./useAccess";
import useForm from "../../hooks/useForm";
import { passkeysAvailable } from "../../services/device/passkeys";
import { Button, ErrorNotice, Notice, Stack, Text, TextField } from "../shared";
import AccessFrame from "./AccessFrame";
import { CHECKS, EMAIL, KNOWN_PASSWORD } from "./fields";

export default function SignInScreen({ navigation }) {
  const { expiredEmail } = useSession();
  const signIn = useSignIn();
  const passwordField = useRef(null);
  const form = useForm(
    { email: expiredEmail ?? "", password: "" },
    { email: CHECKS.email, password: CHECKS.knownPassword },
  );
  const email = form.values.email.trim();
  const byPasskey = signIn.variables?.byPasskey;

  function submit() {
    if (form.validate()) signIn.mutate({ email, password: form.values.password });
  }

  return (
    <AccessFrame
      title="Sign in"
      below={
        <Stack gap="xs">
          <Text variant="small" tone="muted" center>
            New here? Your managing agent sends you an invite.
          </Text>
          <Button
            variant="text"
            title="I have an invite"
            onPress={() => navigation.navigate("Invite")}
          />
        </Stack>
      }
    >
      {expiredEmail ? (
        <Notice tone="warning">
          Your session has ended. Sign in again, and anything unsent will be sent.
        </Notice>
      ) : null}
      <TextField
        {...EMAIL}
        {...form.field("email")}
        enterKeyHint="next"
        onSubmitEditing={() => passwordField.current.focus()}
      />
      <TextField
        {...KNOWN_PASSWORD}
        {...form.field("password")}
        ref={passwordField}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <ErrorNotice
        error={signIn.error}
        onRetry={signIn.error?.offline && !byPasskey ? submit : undefined}
      />
      <Stack gap="sm">
        <Button title="Sign in" loading={signIn.isPending && !byPasskey} onPress={submit} />
        {passkeysAvailable() && (
          <Button
            variant="grey"
            icon="key"
            title="Use a passkey"
            loading={signIn.isPending && byPasskey}
            onPress={() => signIn.mutate({ byPasskey: true })}
          />
        )}
        <Button
          compact
          variant="text"
          title="Forgot password?"
          onPress={() => navigation.navigate("ForgotPassword")}
        />
      </Stack>
    </AccessFrame>
  );
}
