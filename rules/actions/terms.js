// The statuses and actors that actions are declared with.

const STATUSES = ["lodged", "assigned", "inProgress", "done", "closed", "rejected"];
const OPEN = ["lodged", "assigned", "inProgress", "done"];
const UNDER_REPAIR = ["assigned", "inProgress"];

const only =
  (...roles) =>
  (role) =>
    roles.includes(role);

/** Staff judge common property in the owner's place. */
const judgeOf = ({ isCommon }) => (isCommon ? "staff" : "owner");

module.exports = { STATUSES, OPEN, UNDER_REPAIR, only, judgeOf };
