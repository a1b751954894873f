// Weekly slot templates, and the dated slots that they stand for.

const { addDays, instantAt, todayIn, weekdayOf } = require("./dates");

/** Slots exist from today to this many days ahead. */
const DAYS_AHEAD = 60;
const MAX_CAPACITY = 1000;
const MAX_TEMPLATES = 500;
const WEEKDAYS = ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"];

const isClockTime = (text) => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

function timesProblem({ start, end }) {
  if (!isClockTime(start) || !isClockTime(end)) return "Use 24-hour times, such as 09:00 or 14:30.";
  return start < end ? null : "A slot must end after it starts.";
}

const capacityProblem = (capacity) =>
  Number.isInteger(capacity) && capacity >= 1 && capacity <= MAX_CAPACITY
    ? null
    : `Enter a whole number of places from 1 to ${MAX_CAPACITY}.`;

const datesProblem = ({ firstDate, lastDate }) =>
  firstDate && lastDate && lastDate < firstDate
    ? "The last date must not be before the first."
    : null;

const templateProblem = (template) =>
  timesProblem(template) ?? capacityProblem(template.capacity) ?? datesProblem(template);

/** Whether two templates would both make the same slot. Slots that only overlap are allowed. */
const templatesClash = (a, b) =>
  a.kind === b.kind &&
  a.weekday === b.weekday &&
  a.start === b.start &&
  !datesProblem({ firstDate: a.firstDate, lastDate: b.lastDate }) &&
  !datesProblem({ firstDate: b.firstDate, lastDate: a.lastDate });

const covers = ({ weekday, firstDate, lastDate }, date) =>
  weekday === weekdayOf(date) && date >= (firstDate ?? date) && date <= (lastDate ?? date);

/** The slots still to come in the next 60 days, in date order. `holidays` is a Set of days. */
function expandTemplates(templates, { timezone, holidays, now = new Date() }) {
  const today = todayIn(timezone, now);
  return Array.from({ length: DAYS_AHEAD + 1 }, (_, offset) => addDays(today, offset))
    .filter((date) => !holidays.has(date))
    .flatMap((date) =>
      templates
        .filter((template) => covers(template, date))
        .map(({ kind, start, end, capacity }) => ({
          kind,
          date,
          startsAt: instantAt(date, start, timezone),
          endsAt: instantAt(date, end, timezone),
          capacity,
        })),
    )
    .filter((slot) => slot.startsAt > now);
}

module.exports = {
  DAYS_AHEAD,
  MAX_TEMPLATES,
  WEEKDAYS,
  timesProblem,
  capacityProblem,
  datesProblem,
  templateProblem,
  templatesClash,
  expandTemplates,
};
