// Words the mails that tell a user what is new or coming. A `reader` is `{ email, caller }`.

const { KIND_LABELS } = require("../../rules/bookings");
const { formatDay, formatInstant } = require("../../rules/dates");
const { plural, t } = require("../../rules/language");
const { placeOf } = require("../../rules/unitRefs");
const { publicOrigin } = require("../config/settings");
const { letter } = require("./LetterSerializer");

const MOST_MESSAGES = 10;

const button = (label, path) => ({ label, link: publicOrigin() + path, look: "button" });

const notice = ({ email }, subject, parts) =>
  letter(email, subject, ...parts, {
    ...button(t("Turn these emails off"), "/account"),
    look: "quiet",
  });

/** The app opens a message's link as it would a tap on that message. */
function listed(messages) {
  const rest = messages.length - MOST_MESSAGES;
  return [
    ...messages
      .slice(0, MOST_MESSAGES)
      .flatMap(({ id, text }) => [text, button(t("Open::link"), `/messages?open=${id}`)]),
    ...(rest > 0
      ? [button(plural(rest, "See {count} more message", "See {count} more messages"), "/messages")]
      : []),
  ];
}

const ownersStop = ({ kind, unitRef, defectId }, time) =>
  kind === "visit"
    ? [
        t("{time}: a contractor comes to {unit}.", { time, unit: unitRef }),
        button(t("See the visit"), `/cases/${defectId}`),
      ]
    : [
        t("{time}: {kind} for {unit}.", { time, kind: t(KIND_LABELS[kind]), unit: unitRef }),
        button(t("See the booking"), "/appointments"),
      ];

class NoticeSerializer {
  static unread(reader, messages) {
    const subject = plural(
      messages.length,
      "You have {count} unread message on Handover",
      "You have {count} unread messages on Handover",
    );
    return notice(reader, subject, listed(messages));
  }

  static change(reader, messages) {
    const isVisit = messages[0].kind !== "booking";
    const subject = isVisit ? t("A visit has been set or changed") : t("News of your appointment");
    return notice(reader, subject, listed(messages));
  }

  static recall(reader, { site, day, stops }) {
    const timeOf = ({ at }) => formatInstant(at, site.timezone, "h:mm a");
    const parts =
      reader.caller.role === "contractor"
        ? [
            ...stops.map((stop) =>
              t("{time}: visit to {place}.", { time: timeOf(stop), place: placeOf(stop) }),
            ),
            button(t("See your day"), `/day?date=${day}`),
          ]
        : stops.flatMap((stop) => ownersStop(stop, timeOf(stop)));
    const date = formatDay(day, "dddd D MMMM");
    return notice(reader, t("Reminder for {date}", { date }), [
      t("On {date} at {development}:", { date, development: site.name }),
      ...parts,
    ]);
  }
}

module.exports = NoticeSerializer;
