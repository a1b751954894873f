// The reader's own process. It answers each photo with the boxes that would cover its writing.

const os = require("node:os");
const sharp = require("sharp");
const findWriting = require("./findWriting");

/** On a core that both want, the server gets three quarters. Any lower, and a contractor waits long. */
const NICENESS = 5;

os.setPriority(Math.max(os.getPriority(), NICENESS));
sharp.cache(false);
sharp.concurrency(1);

process.on("message", async (bytes) => process.send(await findWriting(bytes)));
process.on("disconnect", () => process.exit());
// A Ctrl-C reaches the whole process group. The server ends this process when it is ready to.
process.on("SIGINT", () => {});
