// The weekly slots form: days × times, with one capacity and one run of dates.

import { capacityProblem, datesProblem, timesProblem } from "handover-rules/slots";

export const BLANK_FORM = {
  weekdays: [],
  times: [{ start: "09:00", end: "10:00" }],
  capacity: "1",
  firstDate: null,
  lastDate: null,
};

export const formOf = ({ weekday, start, end, capacity, firstDate, lastDate }) => ({
  weekdays: [weekday],
  times: [{ start, end }],
  capacity: String(capacity),
  firstDate,
  lastDate,
});

export const problemsOf = (form) => ({
  weekdays: form.weekdays.length > 0 ? null : "Choose at least one day.",
  times: form.times.map(timesProblem),
  capacity: capacityProblem(Number(form.capacity)),
  dates: datesProblem(form),
});

export const templatesOf = ({ weekdays, times, capacity, ...dates }, kind) =>
  weekdays.flatMap((weekday) =>
    times.map((time) => ({ kind, weekday, ...time, capacity: Number(capacity), ...dates })),
  );

/** A slot as long as this one, straight after it. */
export function timeAfter({ start, end }) {
  const [from, to] = [start, end].map((time) => Date.parse(`2000-01-01T${time}Z`));
  return { start: end, end: new Date(to + Math.abs(to - from)).toISOString().slice(11, 16) };
}
