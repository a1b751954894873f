// Takes an invite's code, or its whole link, from someone whose link did not open the app.

import useForm from "../../hooks/useForm";
import { Button, TextField } from "../shared";

/** Chat apps add words around a link, and trackers after it. */
const codeIn = (text) => (text.match(/\/invite\/([\w-]+)/) ?? text.match(/^\s*([\w-]+)\s*$/))?.[1];

const NO_CODE = "Paste the link from your invite, or type its code.";

export default function InviteCodeForm({ onCode }) {
  const form = useForm({
    initial: { text: "" },
    check: ({ text }) => ({ text: codeIn(text) ? null : NO_CODE }),
    save: ({ text }) => onCode(codeIn(text)),
  });

  return (
    <>
      <TextField
        label="Invite link or code"
        hint="The code is the last part of the link."
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        {...form.text("text")}
      />
      <Button title="Continue" onPress={form.submit} />
    </>
  );
}
