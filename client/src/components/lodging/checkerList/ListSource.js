// Where a checker's list comes from: a file, or pasted cells.

import { useMutation } from "@tanstack/react-query";
import { t } from "handover-rules/language";
import useForm from "../../../hooks/useForm";
import { pickList } from "../../../services/device/pickFiles";
import {
  Button,
  Card,
  DraftNotice,
  ErrorNotice,
  Screen,
  Stack,
  Text,
  TextField,
} from "../../shared";
import ListProgress from "./ListProgress";

export default function ListSource({ unit, list }) {
  const file = useMutation({
    async mutationFn() {
      const picked = await pickList();
      if (picked) await list.read(picked);
    },
  });
  const form = useForm({
    draft: { name: `checkerText:${unit.unitId}` },
    initial: { text: "" },
    check: ({ text }) => ({ text: text.trim() ? null : t("Paste the list’s rows here first.") }),
    save: ({ text }) => list.read(text),
  });

  return (
    <Screen>
      <Stack gap="xs">
        <Text variant="small" tone="muted">
          {unit.unitRef}
        </Text>
        <Text variant="title">{t("Lodge a whole list at once")}</Text>
        <Text tone="muted">{t("You check every row before anything is lodged.")}</Text>
      </Stack>
      <Card title={t("From a file")}>
        <Text variant="small" tone="muted">
          {t(
            "XLSX or CSV, just as the checker sent it, with up to 1,000 rows. Pictures in a workbook come with their rows.",
          )}
        </Text>
        <Button
          icon="upload"
          title={t("Choose a file")}
          disabled={list.busy}
          onPress={() => file.mutate()}
        />
        {!form.saving && <ListProgress progress={list.progress} />}
        <ErrorNotice error={file.error} />
      </Card>
      <Card title={t("Or paste its rows")}>
        <DraftNotice form={form} />
        <TextField
          multiline
          numberOfLines={5}
          label={t("Copied cells")}
          autoCapitalize="none"
          autoCorrect={false}
          placeholder={"Sticker, Room, Description\n1, MBR, Hairline crack on wall"}
          {...form.text("text")}
          onSubmitEditing={undefined}
        />
        <ErrorNotice error={form.error} />
        <Button
          variant="grey"
          title={t("Read the rows")}
          loading={form.saving}
          disabled={list.busy}
          onPress={form.submit}
        />
      </Card>
    </Screen>
  );
}
