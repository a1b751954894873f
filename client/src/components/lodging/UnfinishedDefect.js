// Shows a defect that was left unfinished, and asks whether to go on with it or start again.

import DraftContents from "../outbox/DraftContents";
import { Button, Card, Screen, Stack, Text } from "../shared";

export default function UnfinishedDefect({ draft, onContinue, onStartAgain, children }) {
  return (
    <Screen>
      <Stack gap="xs">
        <Text variant="title">Finish this defect?</Text>
        <Text tone="muted">You began it earlier. It has not been sent.</Text>
      </Stack>
      <Card>
        <DraftContents value={draft} />
      </Card>
      <Stack gap="sm">
        <Button title="Continue this defect" onPress={onContinue} />
        <Button variant="grey" title="Start again" onPress={onStartAgain} />
      </Stack>
      {children}
    </Screen>
  );
}
