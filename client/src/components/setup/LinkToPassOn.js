// A link that staff pass on to someone: copied in a browser, and shared on a phone.

import { useState } from "react";
import { Platform } from "react-native";
import { shareLink } from "../../services/device/shareLink";
import { Button, Stack, TextField } from "../shared";

export default function LinkToPassOn({ label, hint, link }) {
  const [outcome, setOutcome] = useState(null);
  const share = () => shareLink(link).then(setOutcome, () => setOutcome("failed"));
  const browserTitle = outcome === "copied" ? "Link copied" : "Copy link";
  return (
    <Stack>
      <TextField
        label={label}
        hint={hint}
        value={link}
        readOnly
        selectTextOnFocus
        error={outcome === "failed" ? "That did not work. Select the link and copy it." : null}
      />
      <Button
        icon="share"
        title={Platform.OS === "web" ? browserTitle : "Share link"}
        onPress={share}
      />
    </Stack>
  );
}
