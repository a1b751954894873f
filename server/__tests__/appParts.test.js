// Staff's code and the heavy libraries stay in their own parts of the web app.

const fs = require("node:fs");
const path = require("node:path");

const ROOT = path.join(__dirname, "../..");
const STATIC_IMPORT = /(?:from |import |require\()"([^"]+)"/g;
const STAFF_ONLY =
  /components\/(dashboard|queue|setup|triage|unit|unitTypes)\/|^(papaparse|signature_pad|react-hotkeys-hook)$/;
const TAKEN = /(?<=react_native_1\.)\w+/g;
const HEAVY = /^react-native-(reanimated|gesture-handler|awesome-gallery)/;

/** One of the project's files as the web build picks it, or a package's name. */
function resolve(from, target) {
  const own = target.startsWith(".")
    ? path.posix.join(path.posix.dirname(from), target)
    : target.replace(/^handover-rules/, "rules");
  const files = [`${own}.web.js`, `${own}.js`, `${own}/index.js`];
  return files.find((file) => fs.existsSync(path.join(ROOT, file))) ?? target;
}

function reachedFrom(...entries) {
  const reached = new Set(entries);
  for (const file of reached) {
    if (!/^(client|rules)\//.test(file)) continue;
    const text = fs.readFileSync(path.join(ROOT, file), "utf8");
    for (const [, target] of text.matchAll(STATIC_IMPORT)) reached.add(resolve(file, target));
  }
  return [...reached];
}

const fileOf = (part) => `client/src/parts/${part}.js`;
const reachedWith = (...parts) => reachedFrom("client/index.js", ...parts.map(fileOf));
const matching = (pattern, files) => files.filter((file) => pattern.test(file));

test("nothing that an owner or a contractor fetches imports staff's code", () => {
  const theirs = reachedWith("owner", "contractor", "details", "gestures");
  // The sign-off report, which owners open too, takes the development in view from this wrapper.
  expect(matching(STAFF_ONLY, theirs)).toEqual(["client/src/components/setup/inDevelopment.js"]);
  expect(matching(STAFF_ONLY, reachedWith("staff")).length).toBeGreaterThan(100);
});

test("no role's own screens import a heavy library", () => {
  expect(matching(HEAVY, reachedWith("owner", "contractor", "staff", "details"))).toEqual([]);
  expect(matching(HEAVY, reachedWith("gestures"))).toContain("react-native-reanimated");
});

test("FlashList is given all that it takes from React Native", () => {
  const build = path.dirname(require.resolve("@shopify/flash-list", { paths: [`${ROOT}/client`] }));
  const taken = fs
    .readdirSync(build, { recursive: true })
    .filter((file) => file.endsWith(".js") && !file.includes("__tests__"))
    .flatMap((file) => fs.readFileSync(path.join(build, file), "utf8").match(TAKEN) ?? []);
  const needs = path.join(ROOT, "client/src/components/shared/list/flashListNeeds.js");
  const [, given] = fs.readFileSync(needs, "utf8").match(/export \{(.*)\}/s);
  expect(new Set(given.match(/\w+/g))).toEqual(new Set(taken));
});
