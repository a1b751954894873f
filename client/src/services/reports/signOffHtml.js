// The end of a unit's report: what its latest inspection was signed for, and then the signature.

import { formatInstant } from "handover-rules/dates";
import {
  OUTCOME_LABELS,
  UNAPPLIED_LABELS,
  itemLabel,
  tallyOfMarks,
} from "handover-rules/inspections";
import { groupByArea } from "../../utils/groupByArea";
import { markup } from "./markup";

const entry = (item, ...lines) =>
  markup`<div class="quote whole">
    <p><b>${itemLabel(item)}</b></p>
    ${lines.filter(Boolean).map((line) => markup`<p>${line}</p>`)}
  </div>`;

const outstandingEntries = (items) =>
  groupByArea(items.filter((item) => !item.accepted))
    .flatMap((group) => group.defects)
    .map((item) => entry(item, item.locationNote, item.note && `Still to do: ${item.note}`));

const movedOn = (unapplied) =>
  markup`<h2>This inspection did not sign the unit off</h2>
    <p>These defects had moved on by the time it was received.</p>
    ${unapplied.map((item) => entry(item, UNAPPLIED_LABELS[item.why]))}`;

/** The inspection's `signature` is a data URL. A buyer is not sent the seller's. */
export function signOffHtml(inspection, timezone) {
  const { outcome, items, unapplied, signature, signerName, signedAt } = inspection;
  const signing = markup`<div class="whole">
    ${signature && markup`<img class="signature" alt="Signature" src="${signature}" />`}
    <p>Signed by ${signerName} on ${formatInstant(signedAt, timezone)}</p>
  </div>`;
  // The heading is bound to what follows it, so that it never ends a page.
  const [first, ...rest] = [...outstandingEntries(items), signing];
  return markup`<div class="whole">
      <h2>Latest joint inspection: ${OUTCOME_LABELS[outcome]}</h2>
      <p>${tallyOfMarks(items)}</p>
      ${first}
    </div>
    ${rest}${unapplied.length > 0 && movedOn(unapplied)}`;
}
