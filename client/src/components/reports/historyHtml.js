// A unit's printed history: a summary of every case on the first page, and then each in full.

import { HANDOVER_LABELS } from "handover-rules/bookings";
import { dayOf, formatDay, formatInstant } from "handover-rules/dates";
import { OUTCOME_LABELS } from "handover-rules/inspections";
import { inEnglish } from "handover-rules/language";
import { markup } from "../../services/reports/markup";
import { printPage, printTiles } from "../../services/reports/printPage";
import { PLAN_STYLE, printPlans } from "../../services/reports/printPlans";
import { colors } from "../../services/styles/tokens";
import { joinDetails } from "../../utils/words";
import { ABOUT_THE_CLOCKS, monthStanding } from "../caseParts/clockWords";
import { historyCase, statusChip } from "./historyCase";

const STYLE = markup`${PLAN_STYLE}
  .case { margin-top: 12pt; break-inside: avoid; }
  .case > .whole:first-child { padding-top: 8pt; border-top: 1pt solid ${colors.slate[400]}; }
  .facts {
    display: grid; grid-template-columns: 3fr 3fr 5fr 5fr; gap: 4pt 8pt; margin: 5pt 0;
    padding: 5pt 8pt; border-radius: 6pt; background: ${colors.page};
  }
  .round { margin-top: 7pt; }
  .event {
    display: grid; grid-template-columns: 39mm 20mm minmax(0, 1fr); padding: 2pt 0;
    border-top: 0.5pt solid ${colors.border}; font-size: 8.5pt;
  }
`;

const HEADS = ["Case", "Defect", "Received", "One month ends", "Closed", "Status"];

const EARLIER_OWNER = {
  owner: "An earlier owner’s details are hidden in the notes and photos from their time.",
  staff: "This copy has an earlier owner’s own notes and photos. It is not for a later owner.",
};

const isOpen = ({ status }) => status !== "closed";
const closedOn = ({ closedAt, timezone }) => closedAt && dayOf(closedAt, timezone);

function tally(defects, today) {
  const open = defects.filter(isOpen);
  const pastMonth = open.filter(({ rectifyBy }) => rectifyBy < today).length;
  const underNotice = open.filter(({ noticeOn }) => noticeOn).length;
  return printTiles([
    { label: "Cases", value: defects.length },
    { label: "Closed", value: defects.length - open.length, tone: "success" },
    { label: "Open", value: open.length, tone: "warning" },
    { label: "Open after a month", value: pastMonth, tone: "danger" },
    { label: "Under notice", value: underNotice, tone: "danger" },
  ]);
}

const summaryRow = (defect, today) =>
  markup`<tr>
    <td class="short">${defect.caseNumber}</td>
    <td>${joinDetails(defect.room, defect.item)}</td>
    <td class="short">${formatDay(defect.receivedOn)}</td>
    <td class="short ${monthStanding(defect, today).tone === "danger" && "late"}">${formatDay(defect.rectifyBy)}</td>
    <td class="short">${defect.closedAt && formatDay(closedOn(defect))}</td>
    <td class="short">${statusChip(defect)}</td>
  </tr>`;

const inspectionLine = ({ signedAt, outcome, signerName }, timezone) =>
  markup`<p>Joint inspection on ${formatInstant(signedAt, timezone, "D MMM YYYY")}: ${OUTCOME_LABELS[outcome]}, signed by ${signerName}.</p>`;

/** `history` is what `gatherHistory` gives, its reader's `role`, and what `printPage` needs. */
function write({ unit, defects, plans, inspections, role, ...page }) {
  const today = dayOf(page.madeAt, page.timezone);
  const { handoverStatus, liabilityEndsOn, hasEarlierOwner } = unit;
  const body = markup`${tally(defects, today)}
    <p>Handover: ${HANDOVER_LABELS[handoverStatus]}.</p>
    ${liabilityEndsOn && markup`<p>Last day of the defects liability period: ${formatDay(liabilityEndsOn)}.</p>`}
    ${[...inspections].reverse().map((each) => inspectionLine(each, page.timezone))}
    ${hasEarlierOwner && markup`<p><b>${EARLIER_OWNER[role]}</b></p>`}
    <h2>Summary</h2>
    <table>
      <thead><tr>${HEADS.map((head) => markup`<th class="short">${head}</th>`)}</tr></thead>
      <tbody>${defects.map((defect) => summaryRow(defect, today))}</tbody>
    </table>
    <p></p>
    <small>${ABOUT_THE_CLOCKS} Times are those of ${page.timezone}.</small>
    ${printPlans(plans, defects)}
    <h2>Each case in full</h2>
    ${defects.map((defect) => historyCase(defect, today))}`;
  return printPage({ ...page, title: "Unit history", style: STYLE, body });
}

export const historyHtml = (contents) => inEnglish(() => write(contents));
