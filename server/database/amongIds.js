// SQL that follows a column, and is true if it is one of the list bound as `$ids`.
// PostgreSQL keeps a plan only if it looks as cheap as a fresh one, and it takes a list that it cannot
// see to hold ten. So a list of one is written as one, or it would be planned every time.

module.exports = (ids) => (ids.length === 1 ? "= ($ids::uuid[])[1]" : "= ANY($ids::uuid[])");
