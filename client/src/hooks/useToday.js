// Today's date in a timezone, which turns over at that timezone's midnight.
// One timer and one date per timezone serve every row of a list.

import { addDays, instantAt, SINGAPORE, todayIn } from "handover-rules/dates";
import { useMemo, useSyncExternalStore } from "react";
import { AppState } from "react-native";

const TICK_MS = 15_000;

const days = new Map();
const listeners = new Set();
let stopClock;

function currentDay(timezone) {
  const known = days.get(timezone);
  const now = Date.now();
  if (known && now >= known.from && now < known.until) return known.day;
  const day = todayIn(timezone);
  const startOf = (date) => instantAt(date, "00:00", timezone).getTime();
  days.set(timezone, { day, from: startOf(day), until: startOf(addDays(day, 1)) });
  return day;
}

function startClock() {
  const tick = () => listeners.forEach((listener) => listener());
  const timer = setInterval(tick, TICK_MS);
  const subscription = AppState.addEventListener("change", tick);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

function watchClock(listener) {
  if (listeners.size === 0) stopClock = startClock();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopClock();
  };
}

export default function useToday(timezone = SINGAPORE) {
  return useSyncExternalStore(watchClock, () => currentDay(timezone));
}

/** The present time in milliseconds, to the minute. */
export const useNow = () =>
  useSyncExternalStore(watchClock, () => Math.floor(Date.now() / 60_000) * 60_000);

/** Today's date in each of several timezones, by timezone. */
export function useTodays(timezones) {
  const json = useSyncExternalStore(watchClock, () =>
    JSON.stringify(Object.fromEntries(timezones.map((zone) => [zone, currentDay(zone)]))),
  );
  return useMemo(() => JSON.parse(json), [json]);
}
