// Takes an invite's code, or its whole link, from someone whose link did not open the app.

import { msg, t } from "handover-rules/language";
import useForm from "../../hooks/useForm";
import { Button, TextField } from "../shared";

/** Chat apps add words around a link, and trackers after it. */
const codeIn = (text) => (text.match(/\/invite\/([\w-]+)/) ?? text.match(/^\s*([\w-]+)\s*$/))?.[1];

const NO_CODE = msg("Paste the link from your invite, or type its code.");

export default function InviteCodeForm({ onCode }) {
  const form = useForm({
    initial: { text: "" },
    check: ({ text }) => ({ text: codeIn(text) ? null : t(NO_CODE) }),
    save: ({ text }) => onCode(codeIn(text)),
  });

  return (
    <>
      <TextField
        label={t("Invite link or code")}
        hint={t("The code is the last part of the link.")}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        {...form.text("text")}
      />
      <Button title={t("Continue")} onPress={form.submit} />
    </>
  );
}
