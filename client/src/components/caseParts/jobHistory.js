// Reads a job's photos and notes, which span every round, as "now" and "earlier".

const RETURNS = ["reject", "reopen"];

export const photosOf = (job, phase, round = job.round) =>
  job.photos.filter((photo) => photo.phase === phase && photo.round === round);

/** The newest pictures of the defect: a rejection's own, or else those of the round before. */
export function defectPhotosOf(job, round = job.round) {
  const photos = photosOf(job, "before", round);
  return photos.length > 0 || round <= 1 ? photos : defectPhotosOf(job, round - 1);
}

/** The note that sent the job back and so opened `round`. */
export const returnNoteOf = (notes, round) =>
  notes.findLast((note) => note.round === round && RETURNS.includes(note.kind));

export const commentsOf = (notes) => notes.filter(({ kind }) => kind === "comment");

/** Reminders and "Can't do" reports of the present round, newest first. */
export const remarksOf = (job, notes) =>
  notes
    .filter((note) => note.round === job.round && ![...RETURNS, "comment"].includes(note.kind))
    .reverse();

/** Each round before the present one, newest first, with the note that ended it. */
export function earlierAttemptsOf(job, notes) {
  return Array.from({ length: job.round - 1 }, (_, i) => job.round - 1 - i).map((round) => ({
    round,
    before: defectPhotosOf(job, round),
    after: photosOf(job, "after", round),
    returnNote: returnNoteOf(notes, round + 1),
  }));
}
