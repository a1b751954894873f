// Turns the user's mailed notices on and off.

import { t } from "handover-rules/language";
import { Card, Checkbox, ErrorNotice, Text } from "../shared";
import { useSaveDetails } from "./useAccount";

export default function MailNoticesCard({ user }) {
  const save = useSaveDetails();
  if (!user.canBeMailed) return null;
  return (
    <Card>
      <Checkbox
        label={t("Email me notices")}
        checked={user.mailNotices}
        disabled={save.isPending}
        onChange={(mailNotices) => save.mutate({ mailNotices })}
      />
      <Text variant="small" tone="muted">
        {t(
          "Messages that you have not read, at most once a day. A visit or booking, the day before and whenever it changes.",
        )}
      </Text>
      <ErrorNotice error={save.error} />
    </Card>
  );
}
