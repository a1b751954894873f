// Shows a defect that was left unfinished, and asks whether to go on with it or start again.

import { t } from "handover-rules/language";
import DraftContents from "../outbox/DraftContents";
import { Button, Card, Screen, Stack, Text } from "../shared";

export default function UnfinishedDefect({ draft, onContinue, onStartAgain, children }) {
  return (
    <Screen>
      <Stack gap="xs">
        <Text variant="title">{t("Finish this defect?")}</Text>
        <Text tone="muted">{t("You began it earlier. It has not been sent.")}</Text>
      </Stack>
      <Card>
        <DraftContents value={draft} />
      </Card>
      <Stack gap="sm">
        <Button title={t("Continue this defect")} onPress={onContinue} />
        <Button variant="grey" title={t("Start again")} onPress={onStartAgain} />
      </Stack>
      {children}
    </Screen>
  );
}
