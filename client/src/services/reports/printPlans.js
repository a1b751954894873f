// A unit's floor plan in a printed document, with a numbered pin for each defect.

import { STATUS_LABELS } from "handover-rules/defectTerms";
import { isOnPlan, plansOf } from "../../utils/pins";
import { fetchPhotoLinks } from "../api/media";
import { PIN_LOOKS } from "../styles/pointers";
import { colors } from "../styles/tokens";
import { markup } from "./markup";
import { percent } from "./printMarks";

export const PLAN_STYLE = markup`
  .plan { position: relative; width: fit-content; margin: 14pt auto 6pt; }
  .plan img { display: block; max-width: 100%; max-height: 150mm; }
  .pin { position: absolute; width: 4pt; height: 4pt; margin: -2pt; border-radius: 50%; background: ${colors.text};
    box-shadow: 0 0 0 1pt ${colors.white}; }
  .pin .tag { position: absolute; left: 50%; bottom: 100%; transform: translateX(-50%); }
  .tag { padding: 0 3pt; border: 0.5pt solid; border-radius: 6pt; font-size: 7pt; white-space: nowrap; }
`;

/** The plans that these defects are pinned on, each with the `url` of its picture. */
export const linkedPlansOf = (defects) =>
  Promise.all(
    plansOf(defects).map(async (plan) => ({
      ...plan,
      ...(await fetchPhotoLinks(plan.storageKey)),
    })),
  );

function tag(status, text) {
  const { fill, ink, edge } = PIN_LOOKS[status];
  return markup`<b class="tag" style="background: ${fill}; color: ${ink}; border-color: ${edge}">${text}</b>`;
}

const pin = ({ pin: { x, y }, status, caseNumber }) =>
  markup`<span class="pin" style="left: ${percent(x)}; top: ${percent(y)}">${tag(status, caseNumber)}</span>`;

function printPlan(plan, title, defects) {
  const statuses = Object.keys(PIN_LOOKS).filter((each) =>
    defects.some(({ status }) => status === each),
  );
  return markup`<div class="whole">
    <h2>${title}</h2>
    <figure class="plan"><img alt="${title}" src="${plan.src}" />${defects.map(pin)}</figure>
    <p class="muted">Pins show case numbers. ${statuses.map((each) => markup`${tag(each, STATUS_LABELS[each])} `)}</p>
  </div>`;
}

/** Each plan's `src` is a data URL. The page's style must hold PLAN_STYLE. */
export const printPlans = (plans, defects) =>
  plans.map((plan, index) =>
    printPlan(
      plan,
      index === 0 ? "Floor plan" : "Earlier floor plan",
      defects.filter(isOnPlan(plan)),
    ),
  );
