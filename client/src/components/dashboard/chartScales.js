// The headings, colours and scales that the charts share on screen and on paper.

import { colors } from "../../services/styles/tokens";

const { primary, slate, danger, warning } = colors;

export const WEEK_COLUMNS = [
  { key: "lodged", head: "Lodged" },
  { key: "closed", head: "Closed" },
  { key: "open", head: "Left open" },
  { key: "overdue", head: "Overdue", tone: "danger" },
];

export const FLOW_COLORS = { lodged: slate[500], closed: primary[500] };

/** For each card of bars, its title and the colour of each bar in turn. */
export const BAR_CHARTS = {
  holders: { title: "Overdue, by who holds it", fills: [danger[400]] },
  ages: { title: "Open defects by age", fills: [slate[400], slate[500], slate[700]] },
  clocks: { title: "The one-month clock", fills: [warning[400], danger[400], danger[700]] },
  items: { title: "Commonest items", fills: [primary[500]] },
};

/** The top of an axis that reaches `most`. It and its half are round whole numbers. */
export function axisTop(most) {
  const size = 10 ** Math.floor(Math.log10(Math.max(most, 1)));
  const steps = size === 1 ? [2, 4, 6, 8, 10] : [1, 1.2, 1.6, 2, 3, 4, 5, 6, 8, 10];
  return steps.map((step) => Math.round(step * size)).find((top) => top >= most);
}

export const tallestOf = (weeks) =>
  axisTop(Math.max(...weeks.flatMap(({ cells }) => [cells.lodged.count, cells.closed.count])));

export const HEAT = [
  { fill: primary[50], ink: slate[900] },
  { fill: primary[100], ink: slate[900] },
  { fill: primary[200], ink: slate[900] },
  { fill: primary[400], ink: slate[900] },
  { fill: primary[700], ink: colors.white },
];

/** The map's levels from the lowest with open work to the highest, its fullest cell, and its shades. */
export function mapScale(blocks) {
  const cells = blocks.flatMap(({ levels }) => levels);
  const fullest = cells.reduce((most, cell) => (cell.count > most.count ? cell : most), cells[0]);
  const busy = cells.filter(({ count }) => count > 0).map(({ level }) => level);
  const [lowest, highest] = [Math.min(...busy), Math.max(...busy)];
  return {
    levels: [...new Set(cells.map(({ level }) => level))]
      .filter((level) => level >= lowest && level <= highest)
      .sort((a, b) => a - b),
    fullest,
    heatOf: (count) => HEAT[Math.ceil((count / fullest.count) * HEAT.length) - 1],
  };
}

export const levelHead = (level) => (level < 0 ? `B${-level}` : `L${level}`);

/** The `most` rows with the most open work, still in their order. */
export function busiestOf(rows, most, openIn = ({ count }) => count) {
  const busiest = new Set([...rows].sort((a, b) => openIn(b) - openIn(a)).slice(0, most));
  return rows.filter((row) => busiest.has(row));
}
