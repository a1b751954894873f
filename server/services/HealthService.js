// Whether the things that the server depends on answer.

const logger = require("../config/logger");
const db = require("../database");
const { Refusal } = require("../errors");
const MediaStore = require("./media/MediaStore");

const ANSWER_MS = 4000;
const PARTS = {
  "the database": () => db.rows("SELECT 1"),
  "the photo store": () => MediaStore.check(),
};

/** Anyone can ask, so those who ask together share one probe, and a hung part gets no more. */
const probes = new Map();

function probe(part) {
  if (!probes.has(part)) {
    const answered = PARTS[part]().then(
      () => true,
      (err) => logger.error({ err }, `${part} failed its health check`),
    );
    probes.set(
      part,
      answered.finally(() => probes.delete(part)),
    );
  }
  return new Promise((resolve) => {
    setTimeout(resolve, ANSWER_MS, false).unref();
    probes.get(part).then(resolve);
  });
}

class HealthService {
  /** Refuses with a 503 that names what is failing. */
  static async requireEveryPart() {
    const parts = Object.keys(PARTS);
    const answers = await Promise.all(parts.map(probe));
    const failing = parts.filter((_, index) => !answers[index]);
    if (failing.length > 0) {
      throw new Refusal(503, "unavailable", `The server cannot use ${failing.join(" or ")}.`);
    }
  }
}

module.exports = HealthService;
