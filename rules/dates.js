// Calendar days and clock times in a development's timezone, whatever the machine's own.
// A "day" is a YYYY-MM-DD string; an "instant" is a Date or an ISO 8601 string.

const moment = require("moment-timezone/builds/moment-timezone-with-data-10-year-range");
const { localeIn, patternFor } = require("./dateWords");

const SINGAPORE = "Asia/Singapore";
const DAY = "YYYY-MM-DD";
const MS_PER_DAY = 86_400_000;

const dayOf = (instant, timezone) => moment.tz(instant, timezone).format(DAY);

const timeOf = (instant, timezone) => moment.tz(instant, timezone).format("HH:mm");

const todayIn = (timezone, now = new Date()) => dayOf(now, timezone);

/** The instant at which clocks in `timezone` read `time` ("09:00") on `day`. */
const instantAt = (day, time, timezone) =>
  moment.tz(`${day} ${time}`, `${DAY} HH:mm`, timezone).toDate();

const addDays = (day, days) =>
  new Date(Date.parse(day) + days * MS_PER_DAY).toISOString().slice(0, 10);

/** The same day of a later month, or that month's last: 31 January gives the end of February. */
const addMonths = (day, months) => moment.utc(day, DAY).add(months, "months").format(DAY);

const daysBetween = (fromDay, toDay) => (Date.parse(toDay) - Date.parse(fromDay)) / MS_PER_DAY;

/** 1 is Monday and 7 is Sunday. */
const weekdayOf = (day) => new Date(day).getUTCDay() || 7;

/** The day that `text` spells exactly in one of moment's `patterns`, or null. */
function parseDay(text, patterns) {
  const parsed = moment.utc(text, patterns, true);
  return parsed.isValid() ? parsed.format(DAY) : null;
}

const shown = (date, pattern) => date.locale(localeIn(moment)).format(patternFor(pattern));

/** "20 Jan 2027", or another moment pattern. This and the next two are in the reader's language. */
const formatDay = (day, pattern = "D MMM YYYY") => shown(moment.utc(day, DAY), pattern);

/** "Wed 20 Jan 2027, 9:00 am", or another moment pattern. */
const formatInstant = (instant, timezone, pattern = "ddd D MMM YYYY, h:mm a") =>
  shown(moment.tz(instant, timezone), pattern);

/** "5 minutes ago". */
const formatAge = (instant) => moment(instant).locale(localeIn(moment)).fromNow();

module.exports = {
  SINGAPORE,
  MS_PER_DAY,
  dayOf,
  timeOf,
  todayIn,
  instantAt,
  addDays,
  addMonths,
  daysBetween,
  weekdayOf,
  parseDay,
  formatDay,
  formatInstant,
  formatAge,
};
