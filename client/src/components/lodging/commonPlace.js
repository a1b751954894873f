// A place on common property as its form holds it: `{ block, commonArea, basement, levelNumber }`.

import { commonPlaceProblems } from "handover-rules/commonProperty";
import { LIMITS } from "handover-rules/limits";

export const placeFormOf = ({ block = null, commonArea, level }) => ({
  block,
  commonArea,
  basement: level < 0,
  levelNumber: String(Math.abs(level)),
});

export const placeFields = ({ block, commonArea, basement, levelNumber }) => ({
  block,
  commonArea: commonArea.trim(),
  level: Number(levelNumber) * (basement ? -1 : 1),
});

/** Without the site's `blocks`, it is left to the server to say whether the place exists. */
export function placeProblems(form, blocks) {
  const { commonArea, basement, levelNumber } = form;
  const last = basement ? -LIMITS.lowestLevel : LIMITS.highestLevel;
  const isLevel =
    /^\d+$/.test(levelNumber) && Number(levelNumber) >= 1 && Number(levelNumber) <= last;
  const onSite = blocks && commonPlaceProblems(placeFields(form), blocks);
  return {
    block: onSite?.block,
    commonArea: commonArea.trim() ? null : "Choose an area, or type its name.",
    level: isLevel ? onSite?.level : `Enter a number from 1 to ${last}.`,
  };
}
