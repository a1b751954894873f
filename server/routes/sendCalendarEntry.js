// Sends one entry as an iCalendar file.

const { publicOrigin } = require("../config/settings");

const FIRST_REVISION = Date.UTC(2027, 0);

module.exports = function sendCalendarEntry(res, filename, entry) {
  const { id, title, startsAt, endsAt, place, notes, path } = entry;
  // Loaded here, so that a server on which nobody asks for one never holds it.
  const { error, value } = require("ics").createEvent({
    productId: "Handover",
    uid: `${id}@${new URL(publicOrigin()).hostname}`,
    // A calendar takes the copy with the highest number.
    sequence: Math.max(0, Math.floor((Date.now() - FIRST_REVISION) / 1000)),
    title,
    start: +new Date(startsAt),
    end: +new Date(endsAt),
    location: place.replace(/\s+/g, " "),
    description: [notes, publicOrigin() + path].filter(Boolean).join("\n\n").replaceAll("\r", ""),
    alarms: [{ action: "display", description: title, trigger: { hours: 1, before: true } }],
  });
  if (error) throw error;
  res.attachment(filename).type("text/calendar; charset=utf-8").send(value);
};
