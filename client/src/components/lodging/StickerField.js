// A defect's sticker number. Most have none, so the field stays closed until it is wanted.

import { t } from "handover-rules/language";
import { LIMITS } from "handover-rules/limits";
import { typedSticker } from "handover-rules/stickers";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Button, TextField } from "../shared";

export default function StickerField({ value, error, onChange }) {
  const [opened, setOpened] = useState(false);
  if (!opened && !value) {
    return (
      <Button
        compact
        variant="text"
        icon="tag"
        title={t("Add a sticker number")}
        onPress={() => setOpened(true)}
        style={styles.opener}
      />
    );
  }
  return (
    <TextField
      label={t("Sticker number (optional)")}
      hint={t("The contractor sees it, and looks for it on site.")}
      autoFocus={opened}
      autoCapitalize="characters"
      autoCorrect={false}
      maxLength={LIMITS.stickerLength}
      value={value ?? ""}
      error={error}
      onChangeText={(typed) => {
        setOpened(true);
        onChange({ sticker: typedSticker(typed) });
      }}
    />
  );
}

const styles = StyleSheet.create({ opener: { alignSelf: "flex-start" } });
