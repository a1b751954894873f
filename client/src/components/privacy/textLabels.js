// What each kind of text that a contractor gets is called.

const LABELS = {
  place: "Room and item",
  note: "Note",
  reject: "Reason for rejecting",
  reopen: "Reason for reopening",
  stillToDo: "Still to do",
  comment: "Comment",
  staffComment: "Comment between staff and contractor",
  chase: "Chase",
  cantDo: "Can't do",
  markDone: "Note on the repair",
};

/** Each text with its `label`. Several of one kind are numbered. */
export const labelled = (texts) =>
  texts.map((text) => {
    const alike = texts.filter(({ kind }) => kind === text.kind);
    const name = LABELS[text.kind] ?? "Message";
    return { ...text, label: alike.length > 1 ? `${name} ${alike.indexOf(text) + 1}` : name };
  });
