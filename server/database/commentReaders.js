// Who reads a comment, as SQL on its row `c`. Its text, its photos and news of it all go by this.

const isParty = (c, role) => `'${role}' IN (${c}.author_role, ${c}.addressee)`;

module.exports = {
  staff: () => "true",
  owner: (c) => isParty(c, "owner"),
  // What a firm told staff does not follow the job.
  contractor: (c) =>
    `(${isParty(c, "contractor")} AND NOT (${c}.left_behind AND ${c}.addressee = 'staff'))`,
};
