// One case in a unit's printed history: its dates, then each round's photos and events.

import { formatCents, noticeEndsOn, targetHasMoved } from "handover-rules/clocks";
import { formatDay, formatInstant } from "handover-rules/dates";
import { SEVERITY_LABELS, STATUS_LABELS, UNREPAIRED_LABELS } from "handover-rules/defectTerms";
import { markup } from "../../services/reports/markup";
import { printPhoto } from "../../services/reports/printPhoto";
import { ROLE_LABELS, joinDetails } from "../../utils/words";
import { monthStanding, noticeStanding } from "../caseParts/clockWords";
import { areaOf } from "../caseParts/jobWords";
import { STATUS_TONES } from "../caseParts/StatusChip";
import { stickerMark } from "../caseParts/stickerMarks";
import { commentEntry, isSaid } from "../conversation/commentEntries";
import { lookOf } from "../defects/timelineWords";

const PHASES = { before: "Before", after: "After" };

export function statusChip({ status, closedHow }) {
  const unrepaired = UNREPAIRED_LABELS[closedHow];
  const tone = unrepaired ? "neutral" : STATUS_TONES[status];
  return markup`<span class="chip ${tone}">${unrepaired ?? STATUS_LABELS[status]}</span>`;
}

const fact = (label, value, more) =>
  markup`<div><small>${label}</small>${value}${
    more && markup`<small class="${more.tone === "danger" && "late"}">${more.text}</small>`
  }</div>`;

function dates(defect, today) {
  const { receivedOn, rectifyBy, targetDate, firstTargetDate, firmName, noticeOn } = defect;
  const first = targetHasMoved(defect) && { text: `First ${formatDay(firstTargetDate)}` };
  return markup`<div class="facts">
    ${fact("Received", formatDay(receivedOn))}
    ${fact("Target", formatDay(targetDate), first)}
    ${fact("One month ends", formatDay(rectifyBy), monthStanding(defect, today))}
    ${fact("Contractor", firmName ?? "None")}
    ${
      noticeOn && [
        fact("Owner’s notice", formatDay(noticeOn)),
        fact("Estimated cost", formatCents(defect.noticeCents)),
        fact("Notice ends", formatDay(noticeEndsOn(noticeOn)), noticeStanding(defect, today)),
      ]
    }
  </div>`;
}

function eventsOf({ timeline, comments, timezone }) {
  const moves = timeline.filter(({ action }) => !isSaid(action));
  return [
    ...moves.map((entry) => ({ ...entry, ...lookOf(entry, timezone), role: entry.actorRole })),
    ...comments.map((each) => ({
      ...each,
      ...commentEntry(each, timezone),
      role: each.authorRole,
    })),
  ].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
}

const eventRow = ({ at, role, title, note, photos = [] }, timezone) =>
  markup`<div class="event whole">
    <span class="muted">${formatInstant(at, timezone, "D MMM YYYY, h:mm a")}</span>
    <span class="muted">${ROLE_LABELS[role]}</span>
    <div>
      ${title}${note && markup`<p class="quote typed">${note}</p>`}
      ${photos.length > 0 && markup`<div class="photos">${photos.map((photo) => printPhoto(photo, "Photo with the comment"))}</div>`}
    </div>
  </div>`;

const roundPhotos = (photos) =>
  photos.length > 0 &&
  markup`<div class="photos">${photos.map(
    (photo) =>
      markup`<div class="whole">${printPhoto(photo, `${PHASES[photo.phase]} photo`)}<small>${PHASES[photo.phase]}</small></div>`,
  )}</div>`;

function rounds(defect) {
  const events = eventsOf(defect);
  return Array.from({ length: defect.round }, (_, index) => {
    const inRound = ({ round }) => round === index + 1;
    return {
      opening: markup`${defect.round > 1 && markup`<p class="round"><b>Round ${index + 1}</b></p>`}
        ${roundPhotos(defect.photos.filter(inRound))}`,
      rows: events.filter(inRound).map((event) => eventRow(event, defect.timezone)),
    };
  });
}

export function historyCase(defect, today) {
  const { caseNumber, item, severity, afterLiability, locationNote } = defect;
  const about = joinDetails(
    areaOf(defect),
    stickerMark(defect)?.label,
    severity && `${SEVERITY_LABELS[severity]} severity`,
    afterLiability && "Lodged after the liability period",
    defect.duplicateOfNumber && `Duplicate of case ${defect.duplicateOfNumber}`,
    defect.disputedAt && "Closure disputed",
  );
  const heading = markup`<div class="between"><h3>Case ${caseNumber}: ${item}</h3>${statusChip(defect)}</div>
    <p class="muted">${about}</p>
    <p class="typed">${locationNote}</p>
    ${dates(defect, today)}`;
  // A heading is bound to its photos and first event, so that it never ends a page.
  return markup`<section class="case">${rounds(defect).map(
    ({ opening, rows: [first, ...rest] }, index) =>
      markup`<div class="whole">${index === 0 && heading}${opening}${first}</div>${rest}`,
  )}</section>`;
}
