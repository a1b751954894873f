// Checks on what users type, for forms and routes alike. Each gives a sentence, or null when fine.

const { t } = require("./language");
const { LIMITS } = require("./limits");
const { formatCount } = require("./wording");

function noteProblem(note, { required = false } = {}) {
  if (required && !note?.trim()) return t("Write a few words here first.");
  if ([...(note ?? "")].length > LIMITS.noteLength) {
    return t("Keep it to {count} characters or fewer.", { count: formatCount(LIMITS.noteLength) });
  }
  return null;
}

/** `phase` is "before" or "after". */
function photosProblem(count, phase) {
  if (count > LIMITS.photosPerPhase)
    return t("Add at most {most} photos.", { most: LIMITS.photosPerPhase });
  if (count > 0) return null;
  return phase === "after"
    ? t("Add at least one after photo to mark this job done.")
    : t("Add at least one photo of the defect.");
}

function passwordProblem(password) {
  if ([...password].length < LIMITS.passwordMinLength) {
    return t("Use a password of at least {least} characters.", { least: LIMITS.passwordMinLength });
  }
  if (new TextEncoder().encode(password).length > LIMITS.passwordMaxBytes) {
    return t("Use a shorter password: the limit is {most} bytes.", {
      most: LIMITS.passwordMaxBytes,
    });
  }
  return null;
}

const emailProblem = (email) =>
  email.length <= 254 && /^[^\s@,;<>"]+@[^\s@,;<>".]+(\.[^\s@,;<>".]+)+$/.test(email)
    ? null
    : t("Enter an email address such as name@example.com.");

module.exports = { noteProblem, photosProblem, passwordProblem, emailProblem };
