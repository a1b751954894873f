// The weekly report on paper: two A4 pages, however large the development.

import { formatDay } from "handover-rules/dates";
import { FIRM_COLUMNS, FIRMS_EXPLAINED, figuresOf } from "handover-rules/reportFigures";
import { verdictOf, weekLabel } from "handover-rules/weeks";
import { countOf } from "handover-rules/wording";
import { markup } from "../../services/reports/markup";
import { printPage, printTiles } from "../../services/reports/printPage";
import { colors } from "../../services/styles/tokens";
import {
  BAR_CHARTS,
  busiestOf,
  FLOW_COLORS,
  levelHead,
  mapScale,
  tallestOf,
  WEEK_COLUMNS,
} from "./chartScales";

/** What the second page has room for. */
const MOST_BLOCKS = 20;
const MOST_FIRMS = 20;

const style = markup`
  h2 { margin-top: 12pt; }
  .thirds { grid-template-columns: repeat(3, 1fr); }
  .thirds h2 { font-size: 10.5pt; }
  .figure { margin-bottom: 5pt; }
  .one-line { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
  .track, .track i { display: block; height: 4pt; border-radius: 2pt; background: ${colors.page}; }
  .grid { table-layout: fixed; font-size: 7.5pt; }
  .grid th, .grid td { padding: 2pt 0; text-align: center; white-space: nowrap; }
  .grid tr > :first-child { width: 66pt; padding-left: 4pt; text-align: left; }
  .grid th[scope="row"] { background: none; }
  .pair { display: flex; align-items: flex-end; justify-content: center; gap: 1.5pt; height: 96pt; }
  .pair i { width: 11pt; border-radius: 2pt 2pt 0 0; }
  .key { display: inline-block; width: 6pt; height: 6pt; margin-right: 3pt; border-radius: 1pt; }
  .map th, .map td { vertical-align: middle; }
  .map td { border: 0.75pt solid ${colors.white}; }
  .map th:not(:first-child), .map td { font-size: var(--size); }
  .firms { table-layout: fixed; font-size: 8pt; }
  .firms th, .firms td { padding: 2pt 4pt; white-space: nowrap; }
  .firms small { display: inline; }
  .second { line-height: 1.2; break-before: page; page-break-before: always; }
`;

function weeksChart(weeks) {
  const top = tallestOf(weeks);
  const pair = ({ cells }) =>
    Object.entries(FLOW_COLORS).map(
      ([flow, fill]) =>
        markup`<i style="height: ${(100 * cells[flow].count) / top}%; background: ${fill}"></i>`,
    );
  const line = ({ key, head }) => markup`<tr>
    <th scope="row">
      ${FLOW_COLORS[key] && markup`<i class="key" style="background: ${FLOW_COLORS[key]}"></i>`}${head}
    </th>
    ${weeks.map(({ cells }) => markup`<td>${cells[key].text}</td>`)}</tr>`;
  return markup`<h2>Lodged and closed, by week</h2>
    <table class="grid">
      <tr><td></td>${weeks.map((week) => markup`<td><div class="pair">${pair(week)}</div></td>`)}</tr>
      <tr><th>Week ending</th>${weeks.map(({ key }) => markup`<th>${formatDay(key, "D MMM")}</th>`)}</tr>
      ${WEEK_COLUMNS.map(line)}
    </table>`;
}

function barsOf(figures, fills) {
  const most = Math.max(1, ...figures.map(({ count }) => count));
  return figures.map(
    ({ label, count, text }, index) => markup`<div class="figure">
      <div class="between"><span>${label}</span><b class="short">${text}</b></div>
      <span class="track">
        <i style="width: ${(100 * count) / most}%; background: ${fills[index % fills.length]}"></i>
      </span></div>`,
  );
}

const barChart = ({ title, fills }, figures) =>
  markup`<div><h2>${title}</h2>${barsOf(figures, fills)}</div>`;

function itemsChart(items) {
  const bars = barsOf(items, BAR_CHARTS.items.fills);
  const half = Math.ceil(bars.length / 2);
  return markup`<h2>${BAR_CHARTS.items.title}</h2>
    <div class="columns"><div>${bars.slice(0, half)}</div><div>${bars.slice(half)}</div></div>
    <small>${items.length > 0 ? "Of all that was lodged in units." : "Nothing was lodged yet."}</small>`;
}

/** Says how many of a long list are not printed. */
const leftOut = (list, most, noun) =>
  list.length > most &&
  markup`<small>Not shown: ${countOf(list.length - most, noun)} with the least open work.</small>`;

function workMap({ blocks: all, outsideBlocks }) {
  const blocks = all.filter(({ count }) => count > 0);
  const { levels, heatOf } = mapScale(blocks);
  function cell(figure) {
    if (!figure?.count) return markup`<td style="background: ${figure && colors.slate[50]}"></td>`;
    const { fill, ink } = heatOf(figure.count);
    return markup`<td style="background: ${fill}; color: ${ink}">${figure.count}</td>`;
  }
  const row = (block) => markup`<tr>
    <th scope="row" class="one-line">${block.label}</th>
    ${levels.map((level) => cell(block.levels.find((each) => each.level === level)))}
    <td><b>${block.text}</b></td></tr>`;
  const grid =
    () => markup`<table class="grid map" style="--size: ${Math.min(7.5, 170 / levels.length)}pt">
      <tr><th>Block</th>${levels.map((level) => markup`<th>${levelHead(level)}</th>`)}
        <th style="width: 28pt">Open</th></tr>
      ${busiestOf(blocks, MOST_BLOCKS).map(row)}
    </table>${leftOut(blocks, MOST_BLOCKS, "block")}`;
  return markup`<h2>Where the open work is</h2>
    ${blocks.length > 0 ? grid() : markup`<p>Nothing was open in any block.</p>`}
    <small>${outsideBlocks.label}: ${outsideBlocks.text} open.</small>`;
}

function firmsTable(firms) {
  const columns = Object.entries(FIRM_COLUMNS);
  const widths = { open: 42, overdue: 46 };
  const cell = ({ text, detail }) =>
    markup`<td class="number"><b>${text}</b> <small>${detail}</small></td>`;
  const shown = busiestOf(firms, MOST_FIRMS, ({ cells }) => cells.open.count);
  return markup`<h2>Firms</h2>
    <table class="firms">
      <tr><th>Firm</th>${columns.map(
        ([key, head]) =>
          markup`<th class="number" style="width: ${widths[key] ?? 98}pt">${head}</th>`,
      )}</tr>
      ${shown.map(
        ({ name, cells }) =>
          markup`<tr><td class="one-line">${name}</td>${columns.map(([key]) => cell(cells[key]))}</tr>`,
      )}
    </table>
    ${leftOut(firms, MOST_FIRMS, "firm")}<small>${FIRMS_EXPLAINED}</small>`;
}

export default function weeklyReportHtml({ report, site, today, madeAt }) {
  const { weekEnding, lodged, closed, open, overdue } = report;
  const figures = figuresOf(report, today);
  const { headline, detail } = verdictOf(report);
  const stood =
    weekEnding < today
      ? `As it stood at the end of ${formatDay(weekEnding, "dddd D MMMM YYYY")}.`
      : "As it stood when this was made, before the week's last day was over.";
  const body = markup`
    <h3>${headline}</h3>
    <p>${detail}</p><p class="muted">${stood}</p>
    ${printTiles([
      { label: "Lodged this week", value: lodged, tone: "neutral" },
      { label: "Closed this week", value: closed, tone: "success" },
      { label: "Open", value: open, tone: "primary" },
      { label: "Overdue", value: overdue, tone: overdue > 0 ? "danger" : "neutral" },
    ])}
    ${weeksChart(figures.weeks)}
    <div class="columns thirds">
      ${["holders", "ages", "clocks"].map((name) => barChart(BAR_CHARTS[name], figures[name]))}
    </div>
    ${itemsChart(figures.items)}
    <div class="second">${workMap(figures)}${firmsTable(figures.firms)}</div>`;
  return printPage({
    title: "Weekly report",
    subject: `${weekLabel(weekEnding)} ${formatDay(weekEnding, "YYYY")}`,
    developmentName: site.developmentName,
    timezone: site.timezone,
    madeAt,
    body,
    style,
  });
}
