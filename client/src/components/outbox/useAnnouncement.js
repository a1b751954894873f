// Says what has become of moves just queued. Success is announced only once the server has them.

import { msg, t } from "handover-rules/language";
import { useToast } from "../shared";
import { WAITING_TO_SEND } from "../../utils/words";
import useOutbox from "../../hooks/useOutbox";

/** An answer that comes sooner than this is the only thing said. */
const PROMPT_MS = 700;
const TOO_LATE = msg("That has already been sent, so it cannot be undone.");

/**
 * Gives `announce(entries, success, next)`, for the entries that `moveAll` gave.
 * `next` is a sentence on what the user does now, and goes with whatever is said first.
 */
export default function useAnnouncement() {
  const outbox = useOutbox();
  const toast = useToast();

  return function announce(entries, success, next) {
    let unsaid = next;
    function say(words, options) {
      toast(unsaid ? t("{news}. {more}", { news: words, more: unsaid }) : words, options);
      unsaid = null;
    }

    async function undo() {
      stopWatching();
      const undone = await outbox.undo(entries).catch(() => false);
      toast(undone ? t("Undone") : t(TOO_LATE), {
        tone: undone ? "primary" : "danger",
        ends: action,
      });
    }

    const action = entries[0]?.undoable ? { label: t("Undo"), onPress: undo } : undefined;
    const waiting = setTimeout(() => say(t(WAITING_TO_SEND), { action }), action ? 0 : PROMPT_MS);
    const stopWatching = outbox.whenAnswered(entries, (refusal) => {
      clearTimeout(waiting);
      if (refusal)
        toast(t("Not accepted. {reason}", { reason: refusal.message }), { tone: "danger" });
      else say(success, { ends: action });
    });
  };
}
