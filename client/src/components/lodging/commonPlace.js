// A place on common property as its form holds it: `{ commonArea, basement, levelNumber }`.

import { LIMITS } from "handover-rules/limits";

export const placeFormOf = ({ commonArea, level }) => ({
  commonArea,
  basement: level < 0,
  levelNumber: String(Math.abs(level)),
});

export const placeFields = ({ commonArea, basement, levelNumber }) => ({
  commonArea: commonArea.trim(),
  level: Number(levelNumber) * (basement ? -1 : 1),
});

export function placeProblems({ commonArea, basement, levelNumber }) {
  const last = basement ? -LIMITS.lowestLevel : LIMITS.highestLevel;
  const isLevel =
    /^\d+$/.test(levelNumber) && Number(levelNumber) >= 1 && Number(levelNumber) <= last;
  return {
    commonArea: commonArea.trim() ? null : "Choose an area, or type its name.",
    level: isLevel ? null : `Enter a number from 1 to ${last}.`,
  };
}
