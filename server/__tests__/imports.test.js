// Features import one way, in the app and on the server.

const fs = require("node:fs");
const path = require("node:path");

const ROOT = path.join(__dirname, "../..");
const RELATIVE_IMPORT = /(?:from |import |import\(|require\()"(\.[^"]*)"/g;

// A part is an entry of one of these folders: the deepest that holds the file.
const FOLDERS_OF_PARTS = [
  "client/src/components",
  "client/src/services",
  "client/src",
  "server/services",
  "server",
];

function partOf(file) {
  const folder = FOLDERS_OF_PARTS.find((each) => file.startsWith(`${each}/`));
  if (!folder) return file.split("/")[0];
  const [entry] = file.slice(folder.length + 1).split(/[/.]/);
  return `${folder}/${entry}`;
}

const sourcesIn = (folder) =>
  fs
    .readdirSync(path.join(ROOT, folder), { recursive: true })
    .map((file) => `${folder}/${file.replaceAll(path.sep, "/")}`)
    .filter((file) => file.endsWith(".js") && !/__tests__|node_modules/.test(file));

function importsOf(file) {
  const text = fs.readFileSync(path.join(ROOT, file), "utf8");
  return [...text.matchAll(RELATIVE_IMPORT)].map(([, target]) => ({
    file,
    from: partOf(file),
    to: partOf(path.posix.join(path.posix.dirname(file), target)),
  }));
}

const imports = ["client/src", "server", "rules"]
  .flatMap(sourcesIn)
  // This table names screens for loading later, and imports nothing as it loads.
  .filter((file) => !file.startsWith("client/src/services/device/parts."))
  .flatMap(importsOf)
  .filter(({ from, to }) => from !== to);

function partsReachedFrom(part, links) {
  const reached = new Set([part]);
  for (const each of reached) {
    for (const { from, to } of links) if (from === each) reached.add(to);
  }
  return reached;
}

const inCycles = (links) => links.filter(({ from, to }) => partsReachedFrom(to, links).has(from));

const described = (links) => links.map(({ file, to }) => `${file} imports ${to}`);

test("no part imports a part that leads back to it", () => {
  expect(described(inCycles(imports))).toEqual([]);
});

test("an import that closes a cycle is found", () => {
  const [from, to] = ["client/src/components/caseParts", "client/src/components/jobs"];
  expect(inCycles([...imports, { from, to }])).toContainEqual({ from, to });
});

test("the kit imports no feature, hook or account data, and rules import neither side", () => {
  const isStray = ({ from, to }) =>
    from === "rules" ||
    (from === "client/src/components/shared" && /components|hooks|context|offline/.test(to));
  expect(described(imports.filter(isStray))).toEqual([]);
});
