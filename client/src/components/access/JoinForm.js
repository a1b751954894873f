// Accepts an invite: a new account sets its credential, and an existing one proves its own.

import { useNavigation } from "@react-navigation/native";
import { t } from "handover-rules/language";
import { entriesIn, entriesProblem } from "handover-rules/unitPeople";
import { useUser } from "../../context/SessionContext";
import useForm from "../../hooks/useForm";
import { passkeysAvailable } from "../../services/device/passkeys";
import { Button, ErrorNotice, Fact, Notice, Stack, TextField } from "../shared";
import {
  CHECKS,
  emailField,
  knownPasswordField,
  nameField,
  newPasswordField,
  phoneField,
} from "./fields";
import { WaitingNotice } from "./passwordLine";

function describe({ role, developmentName, unitRef }) {
  if (role === "owner")
    return {
      icon: "home",
      title: unitRef,
      children: t("Owner at {development}", { development: developmentName }),
    };
  if (role === "contractor")
    return { icon: "tool", title: developmentName, children: t("Join as a contractor") };
  return {
    icon: "briefcase",
    title: developmentName ?? t("Staff account"),
    children: developmentName
      ? t("Join as staff")
      : t("Create your account, then set up a development."),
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
        <Notice tone="warning">
          {t("You are signed in as {email}. Accepting switches account.", { email: user.email })}
        </Notice>
      ) : null}
      {invite.email ? (
        <Fact label={t("You sign in as")}>{invite.email}</Fact>
      ) : (
        <TextField {...emailField()} {...form.text("email")} />
      )}
      {!hasAccount && <TextField {...nameField()} {...form.text("displayName")} />}
      {!hasAccount && (
        <TextField
          {...phoneField()}
          {...form.text("phone")}
          hint={
            invite.role === "owner" ? t("Contractors never see your name, email or phone.") : null
          }
        />
      )}
      {invite.role === "owner" && (
        <TextField
          label={t("Others at your unit (optional)")}
          hint={t(
            "Family, tenants, nicknames or their numbers, with commas between. These are kept from contractors too.",
          )}
          autoCapitalize="words"
          autoCorrect={false}
          {...form.text("people")}
        />
      )}
      <TextField
        {...(hasAccount
          ? { ...knownPasswordField(), hint: t("You already have an account. Enter its password.") }
          : { ...newPasswordField(), label: t("Password") })}
        {...form.text("password")}
        enterKeyHint="go"
      />
      <WaitingNotice mutation={join} />
      <ErrorNotice error={form.error} />
      <Stack gap="sm">
        <Button
          title={t("Accept invite")}
          loading={form.saving && !byPasskey}
          onPress={form.submit}
        />
        {passkeysAvailable() && (
          <Button
            variant="grey"
            icon="key"
            title={t("Use a passkey instead")}
            loading={form.saving && byPasskey}
            onPress={() => form.submit("passkey")}
          />
        )}
        {hasAccount && (
          <Button compact variant="text" title={t("Forgot password?")} onPress={onForgot} />
        )}
      </Stack>
    </>
  );
}
