// Defects in the order of a walk: by room or common area, then by block, level and case number.

const byName = (a, b) => a.localeCompare(b, "en", { numeric: true });

// A defect that has not been sent has no number yet, and is the newest.
const walkOrder = (a, b) =>
  (a.isCommon && (byName(a.block ?? "", b.block ?? "") || a.level - b.level)) ||
  (a.caseNumber ?? Infinity) - (b.caseNumber ?? Infinity);

export function groupByArea(defects) {
  const groups = new Map();
  const inOrder = [...defects].sort(walkOrder);
  for (const defect of inOrder) {
    const area = defect.room ?? defect.commonArea;
    // Common areas are typed freely, so "Lift lobby" and "lift lobby" are one place.
    const key = area.toLowerCase();
    if (!groups.has(key)) groups.set(key, { area, defects: [] });
    groups.get(key).defects.push(defect);
  }
  return [...groups.values()].sort((a, b) => byName(a.area, b.area));
}
