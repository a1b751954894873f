// Where multer keeps an upload until its turn comes: a temporary file, so that any number can arrive
// at once. The file has no name, so not even a kill leaves an original, with its metadata, on disk.

const { randomUUID } = require("node:crypto");
const fs = require("node:fs/promises");
const os = require("node:os");
const path = require("node:path");
const { finished } = require("node:stream");
const { callbackify } = require("node:util");
const { uploadCut } = require("../errors");

async function spool({ res }, { stream }) {
  const name = path.join(os.tmpdir(), `handover-upload-${randomUUID()}`);
  const file = await fs.open(name, "wx+", 0o600);
  finished(res, () => file.close());
  await fs.unlink(name);
  // Destroying the stream would make multer report that, and not the full disk behind it.
  await file.writeFile(stream.iterator({ destroyOnReturn: false }));
  const { size } = await file.stat();

  function opened() {
    // Its sender has left.
    if (res.closed) throw uploadCut();
    return file;
  }

  async function readPart(start, length, into = Buffer.allocUnsafe(length)) {
    const { bytesRead } = await opened().read(into, 0, length, start);
    return into.subarray(0, bytesRead);
  }
  return { size, read: (into) => readPart(0, size, into), readPart, descriptor: () => opened().fd };
}

/** Gives `req.file` a `size`, and ways to read it that work until the reply is sent. */
module.exports = { _handleFile: callbackify(spool), _removeFile: (req, file, done) => done() };
