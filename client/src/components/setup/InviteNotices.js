// Tells staff of invites that have not reached their people. Each draws nothing while all is well.

import { countOf } from "handover-rules/wording";
import { ErrorNotice, Notice, useToast } from "../shared";
import { LOST_LINK, mailProblemOf, TROUBLES } from "./inviteWords";
import { useInvites, useRetryMail } from "./useSetup";

const useTroubled = (developmentId, ...troubles) =>
  (useInvites(developmentId).data?.invites ?? []).filter((invite) =>
    troubles.some(({ test }) => test(invite)),
  );

/** `onShow` is left out where those invites are already listed. */
export function LostLinksNotice({ developmentId, onShow }) {
  const { length } = useTroubled(developmentId, TROUBLES.needsLink);
  if (length === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="link"
      title={`${countOf(length, "invite")} ${length === 1 ? "needs" : "need"} a new link`}
      action={onShow && { title: "Show which", onPress: onShow }}
    >
      {`${LOST_LINK} Open an invite to get another, or export them all.`}
    </Notice>
  );
}

export function UnsentMailNotice({ developmentId }) {
  const toast = useToast();
  const retry = useRetryMail(developmentId);
  const unsent = useTroubled(developmentId, TROUBLES.failed, TROUBLES.delayed);
  if (unsent.length === 0) return null;

  const causes = [...new Set(unsent.map(mailProblemOf))];
  const delayed = unsent.filter(TROUBLES.delayed.test).length;
  const next = delayed > 0 ? [`${countOf(delayed, "email")} will be tried again.`] : [];
  const onSuccess = (count) => toast(`Trying ${countOf(count, "email")} again`);
  return (
    <>
      <Notice
        tone="warning"
        icon="mail"
        title={`${countOf(unsent.length, "invite email")} not sent`}
        action={{
          title: "Retry all now",
          loading: retry.isPending,
          onPress: () => retry.mutateAsync().then(onSuccess, () => {}),
        }}
      >
        {[...causes, ...next].join(" ")}
      </Notice>
      <ErrorNotice error={retry.error} />
    </>
  );
}
