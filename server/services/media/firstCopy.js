// The columns that a new image starts with. A contractor's own has nothing to hide from them, so it
// is its own copy until someone covers a part. Any other waits to be read, under a key of its own.

const { randomUUID } = require("node:crypto");

module.exports = (storageKey, role) =>
  role === "contractor"
    ? { copyKey: storageKey, reading: "done" }
    : { copyKey: randomUUID(), reading: "waiting" };
