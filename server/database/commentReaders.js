// Who reads a comment, as SQL on its row `c`. Its text, its photos and news of it all go by this.

const isParty = (c, role) => `'${role}' IN (${c}.author_role, ${c}.addressee)`;

const holderOf = (c) =>
  `ARRAY(SELECT firm_id FROM defects holder WHERE holder.id = ${c}.defect_id)`;

module.exports = {
  /** For a row `p` of photos: false if it came with a comment that no contractor reads. */
  reachesContractors: (p) => `(${p}.comment_id IS NULL OR EXISTS (
    SELECT FROM comments c WHERE c.id = ${p}.comment_id AND ${isParty("c", "contractor")}))`,

  staff: () => "true",
  owner: (c) => isParty(c, "owner"),
  // What a firm tells staff is read by no other firm. `firmIds` is SQL for the reader's own.
  contractor: (c, firmIds = holderOf(c)) =>
    `(${isParty(c, "contractor")} AND (${c}.addressee <> 'staff' OR ${c}.firm_id = ANY(${firmIds})))`,
};
