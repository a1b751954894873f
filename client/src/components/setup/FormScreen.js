// The frame of a set-up form: its fields on a card, over a save button that stays in reach.

import { Button, Card, DraftNotice, ErrorNotice, Screen, Stack } from "../shared";

export default function FormScreen({ form, action, intro, children }) {
  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={form.error} />
          <Button title={action} loading={form.saving} onPress={form.submit} />
        </>
      }
    >
      {intro}
      <DraftNotice form={form} />
      <Card>
        <Stack gap="lg">{children}</Stack>
      </Card>
    </Screen>
  );
}
