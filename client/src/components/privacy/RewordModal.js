// Staff put a text that the contractor reads in their own words.

import NoteModal from "../defects/NoteModal";

/** The request that rewords a text. The case's own note has an action to itself. */
export const rewordingOf = ({ id, kind }) =>
  kind === "note" ? { action: "reword" } : { action: "rewordText", fields: { textId: id } };

const wordingOf = ({ parts, reworded }) =>
  parts
    .map(({ text, state }) => (reworded || ["shown", "gap"].includes(state) ? text : "[hidden]"))
    .join("");

export default function RewordModal({ defect, text, onClose }) {
  return (
    <NoteModal
      defect={defect}
      {...rewordingOf(text)}
      title={`Reword: ${text.label.toLowerCase()}`}
      intro="The contractor reads this in place of what was written, which stays on the case. Names and numbers in it are hidden too."
      field={{ label: "Note for the contractor", initial: wordingOf(text), required: true }}
      submit={{ action: "Save note" }}
      success="Note reworded"
      onQueued={onClose}
      onDismiss={onClose}
    />
  );
}
