// A port to the engine's thread, with as much of a socket's manner as node-postgres uses.

const { Duplex } = require("node:stream");

class EngineSocket extends Duplex {
  #port;

  constructor(port) {
    super();
    this.#port = port.on("message", (bytes) => this.push(Buffer.from(bytes)));
  }

  setNoDelay() {}

  connect() {
    process.nextTick(() => this.emit("connect"));
  }

  _read() {}

  _writev(writes, done) {
    const { buffer } = new Uint8Array(Buffer.concat(writes.map(({ chunk }) => chunk)));
    this.#port.postMessage(buffer, [buffer]);
    done();
  }

  _final(done) {
    done();
    this.destroy();
  }

  _destroy(error, done) {
    this.#port.close();
    done(error);
  }
}

module.exports = EngineSocket;
