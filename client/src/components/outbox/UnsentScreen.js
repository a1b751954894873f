// Everything that the server does not have yet, and why. What needs the user comes first,
// and unfinished drafts last.

import { msg, plural, t } from "handover-rules/language";
import useIsOnline from "../../hooks/useIsOnline";
import useOutbox from "../../hooks/useOutbox";
import useUnsent from "./useUnsent";
import { Button, EmptyState, Notice, PagedList, Screen } from "../shared";
import DraftCard from "./DraftCard";
import UnsentCard from "./UnsentCard";
import useUnfinished from "./useUnfinished";

const KEPT = msg("Your work is saved on this device, and goes by itself while the app is open.");

export default function UnsentScreen() {
  const { sendNow } = useOutbox();
  const { waiting, refused, progress, failure } = useUnsent();
  const drafts = useUnfinished().map(({ name }) => ({ id: name, isDraft: true }));
  const online = useIsOnline();
  const why = online ? failure : t("There is no connection.");
  const hasWaiting = waiting.length > 0;

  return (
    <Screen
      scroll={false}
      footer={
        hasWaiting && (
          <Button
            icon="upload-cloud"
            title={t("Send now")}
            loading={Boolean(progress)}
            onPress={sendNow}
          />
        )
      }
    >
      <PagedList
        items={[...refused, ...waiting, ...drafts]}
        renderItem={({ item }) =>
          item.isDraft ? <DraftCard key={item.id} name={item.id} /> : <UnsentCard entry={item} />
        }
        header={
          hasWaiting && (
            <Notice
              icon="upload-cloud"
              title={plural(waiting.length, "{count} change to send", "{count} changes to send")}
            >
              {why ? `${why} ${t(KEPT)}` : t(KEPT)}
            </Notice>
          )
        }
        empty={
          <EmptyState
            icon="check-circle"
            title={t("Everything has been sent")}
            hint={t("Work that you do without a connection waits here.")}
          />
        }
      />
    </Screen>
  );
}
