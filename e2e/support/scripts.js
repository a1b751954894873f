// The scripts that a page fetches, and their weight.

const { gzipSync } = require("node:zlib");

const SCRIPT = /\/_expo\/static\/js\/web\/([^/]+)-[0-9a-f]+\.js$/;
/** The parts that every role fetches once its first screen is drawn. */
const LATER = ["details", "gestures"];

/** Gives a map that fills with each script's address, by the name of its part. */
function watchScripts(page) {
  const scripts = new Map();
  page.on("request", (request) => {
    const [, name] = request.url().match(SCRIPT) ?? [];
    if (name) scripts.set(name, request.url());
  });
  return scripts;
}

/** Kilobytes gzipped: those that the first screen waits for, and those fetched after it. */
async function weigh(scripts) {
  const weights = { first: 0, later: 0 };
  for (const [name, url] of scripts) {
    const bytes = await (await fetch(url)).arrayBuffer();
    weights[LATER.includes(name) ? "later" : "first"] += gzipSync(bytes).length / 1000;
  }
  return weights;
}

module.exports = { LATER, watchScripts, weigh };
