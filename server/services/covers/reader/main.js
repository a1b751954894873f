// The reader's own process. It answers each photo with the boxes that would cover its writing.

const sharp = require("sharp");
const findWriting = require("./findWriting");

sharp.cache(false);
sharp.concurrency(1);

process.on("message", async (bytes) => process.send(await findWriting(bytes)));
process.on("disconnect", () => process.exit());
// A Ctrl-C reaches the whole process group. The server ends this process when it is ready to.
process.on("SIGINT", () => {});
