// Defects in the order of a walk: by room or common area, then by level and case number.

export function groupByArea(defects) {
  const groups = new Map();
  const inOrder = [...defects].sort((a, b) => a.level - b.level || a.caseNumber - b.caseNumber);
  for (const defect of inOrder) {
    const area = defect.room ?? defect.commonArea;
    // Common areas are typed freely, so "Lift lobby" and "lift lobby" are one place.
    const key = area.toLowerCase();
    if (!groups.has(key)) groups.set(key, { area, defects: [] });
    groups.get(key).defects.push(defect);
  }
  return [...groups.values()].sort((a, b) => a.area.localeCompare(b.area, "en", { numeric: true }));
}
