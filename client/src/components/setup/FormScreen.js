// The frame of a set-up form: its fields on a card, over a save button that stays in reach.

import { Button, Card, ErrorNotice, Loading, Screen, Stack } from "../shared";
import ResumedNotice from "./ResumedNotice";

export default function FormScreen({ form, action, intro, children }) {
  if (!form.ready) return <Loading />;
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
      <Card>
        <Stack gap="lg">{children}</Stack>
      </Card>
      <ResumedNotice form={form} />
    </Screen>
  );
}
