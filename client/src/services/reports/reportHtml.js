// The sign-off report as one self-contained HTML page, for the phone's printer and the browser's.

import { formatInstant } from "handover-rules/dates";
import { CLOSED_HOW_LABELS, STATUS_LABELS } from "handover-rules/defectTerms";
import { levelLabel } from "handover-rules/unitRefs";
import { countOf } from "handover-rules/wording";
import { groupByArea } from "../../utils/groupByArea";
import { joinDetails } from "../../utils/words";
import { markup } from "./markup";
import { signOffHtml } from "./signOffHtml";

// Rows are blocks that carry their own column captions, since not every print engine keeps a
// table row on one page or repeats a table's header.
const STYLE = markup`<style>
  @page { size: A4; margin: 14mm; }
  body { margin: 0 2px; font: 9.5pt/1.35 system-ui, sans-serif; overflow-wrap: anywhere; }
  h1 { margin: 0; font-size: 18pt; }
  h2 { margin: 14pt 0 4pt; font-size: 12pt; }
  p { margin: 0 0 2pt; }
  small { display: block; margin-bottom: 2pt; font-size: 7.5pt; font-weight: 600; }
  .whole { break-inside: avoid; page-break-inside: avoid; }
  .row { display: grid; grid-template-columns: 7fr 4fr 4fr 3fr 2.7fr; margin-top: -1px; }
  .row { border: 1px solid; }
  .row > div { padding: 4pt; min-width: 0; }
  .row > div + div { border-left: 1px solid; }
  .row img { display: block; width: 100%; height: 27mm; object-fit: contain; }
  .item { margin: 4pt 0; padding-left: 6pt; border-left: 2px solid; }
  .signature { display: block; max-width: 70mm; max-height: 35mm; }
</style>`;

const photoCell = (caption, picture) =>
  markup`<div><small>${caption}</small>${
    picture ? markup`<img alt="${caption} photo" src="${picture}" />` : "No photo"
  }</div>`;

function row(defect, timezone) {
  const closed = defect.status === "closed";
  const title = defect.isCommon
    ? joinDetails(defect.block && `Blk ${defect.block}`, levelLabel(defect.level))
    : defect.item;
  // The area is repeated, since its heading may be pages back.
  const detail = [
    defect.room ?? defect.commonArea,
    defect.category !== defect.item && defect.category,
  ];
  return markup`<div class="row whole">
    <div>
      <small>Case ${defect.caseNumber} · ${STATUS_LABELS[defect.status]}</small>
      <p><b>${title}</b></p>
      <p>${joinDetails(...detail)}</p>
      <p>${defect.locationNote}</p>
    </div>
    ${photoCell("Before", defect.before)}${photoCell("After", defect.after)}
    <div><small>Sign-off</small>${closed && CLOSED_HOW_LABELS[defect.closedHow]}</div>
    <div><small>Date</small>${closed && formatInstant(defect.closedAt, timezone, "D MMM YYYY")}</div>
  </div>`;
}

// The heading is bound to its first row, so that it never ends a page.
const section = ({ area, defects: [first, ...rest] }, timezone) =>
  markup`<div class="whole"><h2>${area}</h2>${row(first, timezone)}</div>
    ${rest.map((defect) => row(defect, timezone))}`;

function tally(defects, lodgedCount) {
  const closed = defects.filter((defect) => defect.status === "closed").length;
  const all = defects.length + lodgedCount;
  return `${countOf(all, "defect")}, ${closed} closed, ${all - closed} open`;
}

/** Each defect's `before` and `after`, and the inspection's `signature`, are data URLs. */
export function reportHtml(report) {
  const { developmentName, subject, timezone, defects, lodgedCount, inspection, madeAt } = report;
  return markup`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
        <title>Sign-off report, ${subject}</title>
        ${STYLE}
      </head>
      <body>
        <h1>Sign-off report</h1>
        <p><b>${developmentName}, ${subject}</b></p>
        <p>${tally(defects, lodgedCount)}, as at ${formatInstant(madeAt, timezone)}</p>
        ${lodgedCount > 0 && markup`<p>The rows leave out ${countOf(lodgedCount, "open defect")} not yet assigned.</p>`}
        ${groupByArea(defects).map((group) => section(group, timezone))}
        ${inspection && signOffHtml(inspection, timezone)}
      </body>
    </html>`.text;
}
