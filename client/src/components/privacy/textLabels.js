// What each kind of text that a contractor gets is called.

import { msg, t } from "handover-rules/language";

const LABELS = {
  place: msg("Room and item"),
  note: msg("Note"),
  reject: msg("Reason for rejecting"),
  reopen: msg("Reason for reopening"),
  stillToDo: msg("Still to do"),
  comment: msg("Comment"),
  staffComment: msg("Comment between staff and contractor"),
  chase: msg("Chase"),
  cantDo: msg("Can't do"),
  markDone: msg("Note on the repair"),
};

/** Each text with its `label`. Several of one kind are numbered. */
export const labelled = (texts) =>
  texts.map((text) => {
    const alike = texts.filter(({ kind }) => kind === text.kind);
    const name = t(LABELS[text.kind]) ?? t("Message");
    return { ...text, label: alike.length > 1 ? `${name} ${alike.indexOf(text) + 1}` : name };
  });
