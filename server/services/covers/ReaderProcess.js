// Runs the reader as a process of its own, from the first photo until it has been idle a while. So
// it cannot hold up a request or take the server down with it, and its memory is given back.

const { fork } = require("node:child_process");
const { once } = require("node:events");
const path = require("node:path");

const IDLE_MS = 20_000;
const LONGEST_READ_MS = 120_000;

class ReaderProcess {
  #child;
  #ended;
  #timer;

  #start() {
    const ended = new AbortController();
    this.#ended = ended;
    // Its output is dropped, so that nothing it has read can reach a log.
    this.#child = fork(path.join(__dirname, "reader/main.js"), {
      execArgv: [],
      serialization: "advanced",
      stdio: ["ignore", "ignore", "ignore", "ipc"],
    })
      .on("error", (error) => ended.abort(error.code))
      .on("exit", (status, signal) => ended.abort(signal ?? `EXIT_${status}`));
  }

  #endIn(ms) {
    clearTimeout(this.#timer);
    this.#timer = setTimeout(() => this.end(), ms).unref();
  }

  /** The shapes that would cover a JPEG's writing. Read one photo at a time. */
  async read(bytes) {
    if (!this.pid) this.#start();
    const { signal } = this.#ended;
    this.#endIn(LONGEST_READ_MS);
    try {
      this.#child.send(bytes);
      return (await once(this.#child, "message", { signal }))[0];
    } catch (cause) {
      const code = `READER_${signal.reason ?? cause.code}`;
      throw Object.assign(new Error("The photo reader failed.", { cause }), { code });
    } finally {
      this.#endIn(IDLE_MS);
    }
  }

  /** Undefined unless it is running. */
  get pid() {
    return this.#ended?.signal.aborted ? undefined : this.#child?.pid;
  }

  end() {
    this.#ended?.abort("STOPPED");
    this.#child?.kill("SIGKILL");
  }
}

module.exports = ReaderProcess;
