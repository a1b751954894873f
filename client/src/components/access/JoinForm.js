// Accepts an invite: a new account sets its credential, and an existing one proves its own.

import { useNavigation } from "@react-navigation/native";
import { entriesIn, entriesProblem } from "handover-rules/unitPeople";
import { useUser } from "../../context/SessionContext";
import useForm from "../../hooks/useForm";
import { passkeysAvailable } from "../../services/device/passkeys";
import { Button, ErrorNotice, Fact, Notice, Stack, TextField } from "../shared";
import { CHECKS, EMAIL, KNOWN_PASSWORD, NAME, NEW_PASSWORD, PHONE } from "./fields";
import { WaitingNotice } from "./passwordLine";

function describe({ role, developmentName, unitRef }) {
  if (role === "owner")
    return { icon: "home", title: unitRef, children: `Owner at ${developmentName}` };
  if (role === "contractor")
    return { icon: "tool", title: developmentName, children: "Join as a contractor" };
  return {
    icon: "briefcase",
    title: developmentName ?? "Staff account",
    children: developmentName ? "Join as staff" : "Create your account, then set up a development.",
  };
}

export default function JoinForm({ invite, join, onForgot }) {
  const navigation = useNavigation();
  const user = useUser();
  const { hasAccount } = invite;
  const checkPassword = hasAccount ? CHECKS.knownPassword : CHECKS.newPassword;
  const form = useForm({
    initial: { email: "", displayName: invite.name ?? "", phone: "", people: "", password: "" },
    check: ({ email, displayName, people, password }, way) => ({
      email: !invite.email && CHECKS.email(email),
      displayName: !hasAccount && CHECKS.displayName(displayName),
      people: entriesProblem(entriesIn(people)),
      password: way !== "passkey" && checkPassword(password),
    }),
    save({ password, people, ...typed }, way) {
      const details = Object.entries(typed)
        .map(([name, text]) => [name, text.trim()])
        .filter(([, text]) => text);
      return join.mutateAsync(
        {
          ...Object.fromEntries(details),
          people: entriesIn(people),
          password,
          byPasskey: way === "passkey",
        },
        { onSuccess: () => navigation.popToTop() },
      );
    },
  });

  const byPasskey = form.way === "passkey";
  return (
    <>
      <Notice {...describe(invite)} />
      {user && user.email !== invite.email ? (
        <Notice tone="warning">{`You are signed in as ${user.email}. Accepting switches account.`}</Notice>
      ) : null}
      {invite.email ? (
        <Fact label="You sign in as">{invite.email}</Fact>
      ) : (
        <TextField {...EMAIL} {...form.text("email")} />
      )}
      {!hasAccount && <TextField {...NAME} {...form.text("displayName")} />}
      {!hasAccount && (
        <TextField
          {...PHONE}
          {...form.text("phone")}
          hint={invite.role === "owner" ? "Contractors never see your name, email or phone." : null}
        />
      )}
      {invite.role === "owner" && (
        <TextField
          label="Others at your unit (optional)"
          hint="Family, tenants, nicknames or their numbers, with commas between. These are kept from contractors too."
          autoCapitalize="words"
          autoCorrect={false}
          {...form.text("people")}
        />
      )}
      <TextField
        {...(hasAccount
          ? { ...KNOWN_PASSWORD, hint: "You already have an account. Enter its password." }
          : { ...NEW_PASSWORD, label: "Password" })}
        {...form.text("password")}
        enterKeyHint="go"
      />
      <WaitingNotice mutation={join} />
      <ErrorNotice error={form.error} />
      <Stack gap="sm">
        <Button title="Accept invite" loading={form.saving && !byPasskey} onPress={form.submit} />
        {passkeysAvailable() && (
          <Button
            variant="grey"
            icon="key"
            title="Use a passkey instead"
            loading={form.saving && byPasskey}
            onPress={() => form.submit("passkey")}
          />
        )}
        {hasAccount && (
          <Button compact variant="text" title="Forgot password?" onPress={onForgot} />
        )}
      </Stack>
    </>
  );
}
