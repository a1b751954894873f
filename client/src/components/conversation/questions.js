// Finds the words of an open question among a case's comments.

/** The latest question from one side to another, if it has reached this device. */
export const questionFrom = (from, to, comments = []) =>
  comments.findLast((each) => each.question && each.authorRole === from && each.to === to);
