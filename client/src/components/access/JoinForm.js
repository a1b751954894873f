// Accepts an invite: a new account sets its credential, and an existing one proves its own.

import { useNavigation } from "@react-navigation/native";
import { useUser } from "../../context/SessionContext";
import useForm from "../../hooks/useForm";
import { passkeysAvailable } from "../../services/device/passkeys";
import { Button, ErrorNotice, Fact, Notice, Stack, TextField } from "../shared";
import { CHECKS, EMAIL, KNOWN_PASSWORD, NAME, NEW_PASSWORD, PHONE } from "./fields";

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

export default function JoinForm({ invite, join }) {
  const navigation = useNavigation();
  const user = useUser();
  const { hasAccount } = invite;
  const detailChecks = {
    ...(!invite.email && { email: CHECKS.email }),
    ...(!hasAccount && { displayName: CHECKS.displayName }),
  };
  const form = useForm(
    { email: "", displayName: invite.name ?? "", phone: "", password: "" },
    { ...detailChecks, password: hasAccount ? CHECKS.knownPassword : CHECKS.newPassword },
  );

  function submit({ byPasskey = false } = {}) {
    if (!form.validate(byPasskey ? Object.keys(detailChecks) : undefined)) return;
    const { password, ...typed } = form.values;
    const details = Object.entries(typed)
      .map(([name, text]) => [name, text.trim()])
      .filter(([, text]) => text);
    join.mutate(
      { ...Object.fromEntries(details), password, byPasskey },
      { onSuccess: () => navigation.popToTop() },
    );
  }

  const byPasskey = join.variables?.byPasskey;
  return (
    <>
      <Notice {...describe(invite)} />
      {user && user.email !== invite.email ? (
        <Notice tone="warning">{`You are signed in as ${user.email}. Accepting switches account.`}</Notice>
      ) : null}
      {invite.email ? (
        <Fact label="You sign in as">{invite.email}</Fact>
      ) : (
        <TextField {...EMAIL} {...form.field("email")} />
      )}
      {!hasAccount && <TextField {...NAME} {...form.field("displayName")} />}
      {!hasAccount && (
        <TextField
          {...PHONE}
          {...form.field("phone")}
          hint={invite.role === "owner" ? "Contractors never see your name, email or phone." : null}
        />
      )}
      <TextField
        {...(hasAccount
          ? { ...KNOWN_PASSWORD, hint: "You already have an account. Enter its password." }
          : { ...NEW_PASSWORD, label: "Password" })}
        {...form.field("password")}
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <ErrorNotice error={join.error} />
      <Stack gap="sm">
        <Button title="Accept invite" loading={join.isPending && !byPasskey} onPress={submit} />
        {passkeysAvailable() && (
          <Button
            variant="grey"
            icon="key"
            title="Use a passkey instead"
            loading={join.isPending && byPasskey}
            onPress={() => submit({ byPasskey: true })}
          />
        )}
      </Stack>
    </>
  );
}
