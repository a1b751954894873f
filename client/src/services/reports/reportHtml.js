// The sign-off report: each area's defects, with their photos and columns for signing.

import { formatInstant } from "handover-rules/dates";
import { CLOSED_HOW_LABELS, STATUS_LABELS } from "handover-rules/defectTerms";
import { inEnglish } from "handover-rules/language";
import { levelLabel } from "handover-rules/unitRefs";
import { countOf } from "handover-rules/wording";
import { groupByArea } from "../../utils/groupByArea";
import { joinDetails } from "../../utils/words";
import { colors } from "../styles/tokens";
import { markup } from "./markup";
import { printPage, printTiles } from "./printPage";
import { printPhoto } from "./printPhoto";
import { PLAN_STYLE, printPlans } from "./printPlans";
import { signOffHtml } from "./signOffHtml";

// Each row is one block in a table of one column. The table's head returns on every page, and a
// block stays whole even in a print engine that would cut a table's row.
const STYLE = markup`${PLAN_STYLE}
  .area > * > tr > * { padding: 0; }
  .area th:has(h2) { background: none; }
  .row, .heads { display: grid; grid-template-columns: 6.4fr 4fr 4fr 3fr 3fr; }
  .row > div, .heads > div { min-width: 0; padding: 4pt 5pt; }
  .row > .signed { border-left: 0.75pt solid ${colors.border}; }
  .row img { max-height: 27mm; }
  .signature { display: block; max-width: 70mm; max-height: 35mm; }
`;

const HEADS = ["Defect", "Before", "After", "Sign-off", "Date"];

const photoCell = (photo, label) =>
  markup`<div>${photo ? printPhoto(photo, label) : markup`<small>No photo</small>`}</div>`;

function row(defect, timezone) {
  const closed = defect.status === "closed";
  const title = defect.isCommon
    ? joinDetails(defect.block && `Blk ${defect.block}`, levelLabel(defect.level))
    : defect.item;
  const about = joinDetails(
    `Case ${defect.caseNumber}`,
    defect.category !== defect.item && defect.category,
    STATUS_LABELS[defect.status],
  );
  return markup`<tr><td><div class="row whole">
    <div>
      <small>${about}</small>
      <p><b>${title}</b></p>
      <p class="typed">${defect.locationNote}</p>
    </div>
    ${photoCell(defect.before, "Before photo")}${photoCell(defect.after, "After photo")}
    <div class="signed">${closed && CLOSED_HOW_LABELS[defect.closedHow]}</div>
    <div class="signed">${closed && formatInstant(defect.closedAt, timezone, "D MMM YYYY")}</div>
  </div></td></tr>`;
}

const section = ({ area, defects }, timezone) =>
  markup`<table class="area">
    <thead>
      <tr><th><h2>${area}</h2></th></tr>
      <tr><th><div class="heads">${HEADS.map((head) => markup`<div>${head}</div>`)}</div></th></tr>
    </thead>
    <tbody>${defects.map((defect) => row(defect, timezone))}</tbody>
  </table>`;

function tally(defects, lodgedCount) {
  const closed = defects.filter((defect) => defect.status === "closed").length;
  const all = defects.length + lodgedCount;
  return printTiles([
    { label: "Defects", value: all },
    { label: "Closed", value: closed, tone: "success" },
    { label: "Open", value: all - closed, tone: "warning" },
  ]);
}

/** `report` is what `gatherReport` gives, and what `printPage` needs. */
function write({ defects, plans = [], lodgedCount, inspection, ...page }) {
  const body = markup`${tally(defects, lodgedCount)}
    ${lodgedCount > 0 && markup`<p class="muted">The rows leave out ${countOf(lodgedCount, "open defect")} not yet assigned.</p>`}
    ${printPlans(plans, defects)}
    ${groupByArea(defects).map((group) => section(group, page.timezone))}
    ${inspection && signOffHtml(inspection, page.timezone)}`;
  return printPage({ ...page, title: "Sign-off report", style: STYLE, body });
}

export const reportHtml = (contents) => inEnglish(() => write(contents));
