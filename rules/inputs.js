// Checks on what users type, for forms and routes alike. Each gives a sentence, or null when fine.

const { LIMITS } = require("./limits");
const { countOf } = require("./wording");

function noteProblem(note, { required = false } = {}) {
  if (required && !note?.trim()) return "Write a few words here first.";
  if ([...(note ?? "")].length > LIMITS.noteLength) {
    return `Keep it to ${countOf(LIMITS.noteLength, "character")} or fewer.`;
  }
  return null;
}

/** `phase` is "before" or "after". */
function photosProblem(count, phase) {
  if (count > LIMITS.photosPerPhase) return `Add at most ${LIMITS.photosPerPhase} photos.`;
  if (count > 0) return null;
  return phase === "after"
    ? "Add at least one after photo to mark this job done."
    : "Add at least one photo of the defect.";
}

function passwordProblem(password) {
  if ([...password].length < LIMITS.passwordMinLength) {
    return `Use a password of at least ${LIMITS.passwordMinLength} characters.`;
  }
  if (new TextEncoder().encode(password).length > LIMITS.passwordMaxBytes) {
    return `Use a shorter password: the limit is ${LIMITS.passwordMaxBytes} bytes.`;
  }
  return null;
}

const emailProblem = (email) =>
  email.length <= 254 && /^[^\s@,;<>"]+@[^\s@,;<>".]+(\.[^\s@,;<>".]+)+$/.test(email)
    ? null
    : "Enter an email address such as name@example.com.";

module.exports = { noteProblem, photosProblem, passwordProblem, emailProblem };
