// The decisions of one sitting. Each goes through the outbox, which keeps it back a few seconds so
// that a slip reaches nobody. One that has gone is put right by taking the case back.

import { mayAct } from "handover-rules/statusFlow";
import { useState } from "react";
import useOutbox from "../../hooks/useOutbox";
import { useToast } from "../shared";

const TOO_LATE = {
  comment: "The owner already has that question, so it cannot be undone.",
  other: "That case has moved on, so it cannot be undone here. Open it to change it.",
};

const without = (set, id) => new Set([...set].filter((each) => each !== id));

/** A decision is `{ action, fields, shown }`. Those in `made` also have their case's `id`. */
export default function useDecisions() {
  const outbox = useOutbox();
  const toast = useToast();
  const [made, setMade] = useState([]);
  const [saving, setSaving] = useState(() => new Set());
  const forget = (decision) => setMade((all) => all.filter((each) => each !== decision));
  const fail = (message) => toast(message, { tone: "danger" });

  /** Resolves to whether the device has saved it. */
  async function decide({ defect, refused }, { action, fields, shown }) {
    const { id } = defect;
    const request = { ...fields, ifNew: true };
    const entries = outbox.moveAll([defect], action, request, { shown, undoable: true });
    const decision = { id, action, fields, shown, entries };
    setSaving((ids) => new Set(ids).add(id));
    setMade((all) => [...all.filter((each) => each.id !== id), decision]);
    try {
      await entries;
      if (refused) await outbox.dismiss(refused);
      return true;
    } catch (error) {
      forget(decision);
      fail(error.message);
      return false;
    } finally {
      setSaving((ids) => without(ids, id));
    }
  }

  async function undo(decision, { defect }) {
    forget(decision);
    try {
      if (await outbox.undo(await decision.entries)) return;
      if (decision.action === "comment") fail(TOO_LATE.comment);
      else if (mayAct("takeBack", "staff", defect)) await outbox.move(defect, "takeBack");
      else fail(TOO_LATE.other);
    } catch (error) {
      fail(error.message);
    }
  }

  return { made, saving, decide, undo };
}
