// What the server does around each action of rules/actions/, which alone say what becomes of the
// defect. An effect has any of these steps, none of which writes. The last two also get
// `{ caller, lookups }`.
//
// prepare(caller, defectId, request) gives facts that are too slow to find inside the transaction.
//
// lookUp(defect, facts) gives further facts, or throws a refusal.
//
// follow({ before, after, facts }) gives any of:
//   detail   facts for the audit entry
//   note     words for the audit entry, in place of the request's; null for none
//   unaudited  true where the write is its own record, and so there is no audit entry
//   jobNote  words for whichever contractor holds the job
//   tell     notices `{ to, kind }`; the contractor's carries the job note
//   copies   columns that only the server keeps, such as the masked wording
//   write    a function that makes further writes, after the defect's own

module.exports = require("../../../gatherFolder")(__dirname);
