// Stacks: the units that stand one above another, which share a block and a number.

/** Each `{ name, units }`, in the order of the units. */
export function stacksOf(units) {
  const stacks = new Map();
  const byNumber = (a, b) => Number(a.unitNo) - Number(b.unitNo);
  for (const block of new Set(units.map((unit) => unit.block))) {
    for (const unit of units.filter((each) => each.block === block).sort(byNumber)) {
      const name = `Blk ${block}, stack ${unit.unitNo}`;
      if (!stacks.has(name)) stacks.set(name, { name, units: [] });
      stacks.get(name).units.push(unit);
    }
  }
  return [...stacks.values()];
}

/** True, false or "mixed": whether a set of ids holds all of these units, none, or some. */
export function shareOf(units, ids) {
  const count = units.filter(({ id }) => ids.has(id)).length;
  return count > 0 && (count === units.length || "mixed");
}

/** A list of ids with these units put in, or taken out. */
export function withUnits(ids, units, isIn) {
  const changed = new Set(units.map(({ id }) => id));
  return [...ids.filter((id) => !changed.has(id)), ...(isIn ? changed : [])];
}
