// The filters with a value that only a figure on the dashboard or the weekly report sets.

import { formatDay } from "handover-rules/dates";
import { levelLabel } from "handover-rules/unitRefs";
import { isDay, weekLabel } from "handover-rules/weeks";

const dated = (label) => ({ accepts: isDay, label });

export const FIGURE_FILTERS = {
  level: { accepts: (value) => /^-?[1-9]\d?$/.test(value), label: (level) => levelLabel(+level) },
  item: { accepts: Boolean, label: (item) => item },
  lodgedIn: dated((day) => `Lodged ${weekLabel(day)}`),
  closedIn: dated((day) => `Closed ${weekLabel(day)}`),
  asOf: dated((day) => `Matched on ${formatDay(day)}, shown as now`),
};
