// What can be done in triage at this moment. A command is `{ key, title, icon?, run }`, with no
// `run` while it does not apply. The keys and the buttons are both made from these.

import { useNavigation } from "@react-navigation/native";
import { assigning } from "./decisions";

export default function useCommands({ triage, decisions, ready, decide, openDialog }) {
  const navigation = useNavigation();
  const { open, items } = triage;
  const undecided = open?.defect.status === "lodged" && !decisions.saving.has(open.defect.id);
  const asks = (dialog, applies = true) => undecided && applies && (() => openDialog(dialog));

  // On a case that the user has gone back to, Undo is about that case.
  const last = decisions.made.find(({ id }) => id === open?.defect.id) ?? decisions.made.at(-1);
  const lastItem = last && items.find(({ defect }) => defect.id === last.id);
  function undo() {
    triage.show(last.id);
    decisions.undo(last, lastItem);
  }

  function lead() {
    if (!undecided) return { title: "Next case", run: open && triage.moveOn };
    if (!ready) return { title: "Choose a contractor", run: asks("firm") };
    return {
      title: `Assign to ${ready.firm.label}`,
      run: () => decide(assigning(ready.firm, ready.workerId)),
    };
  }

  const commands = {
    lead: { key: "a", ...lead() },
    firm: { key: "f", title: "Other firm", short: "Firm", icon: "users", run: asks("firm") },
    close: { key: "c", title: "Close", icon: "x-circle", run: asks("close") },
    duplicate: { key: "d", title: "Duplicate", icon: "copy", run: asks("duplicate") },
    ask: {
      key: "q",
      title: "Ask owner",
      short: "Ask",
      icon: "help-circle",
      run: asks("ask", !open?.defect.isCommon),
    },
    back: { key: "k", title: "Previous", icon: "chevron-left", run: triage.back },
    skip: { key: "j", title: "Skip", icon: "chevron-right", run: open && triage.skip },
    skipUnit: { key: "n", title: "Skip unit", run: open && triage.skipUnit },
    undo: { key: "u", title: "Undo", run: lastItem && undo },
    whole: {
      key: "o",
      title: "Open case",
      run: open && (() => navigation.navigate("Case", { id: open.defect.id })),
    },
  };
  return { commands, lastItem };
}
