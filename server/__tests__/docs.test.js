// The docs' links lead somewhere, and so do the pages and files that docs and comments name.

const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const path = require("node:path");

const ROOT = path.join(__dirname, "../..");
const files = execFileSync("git", ["ls-files"], { cwd: ROOT, encoding: "utf8" }).split("\n");
const read = (file) => fs.readFileSync(path.join(ROOT, file), "utf8");

const anchorOf = (heading) =>
  heading
    .toLowerCase()
    .replace(/[^\w -]/g, "")
    .replaceAll(" ", "-");

function exists(file, anchor) {
  if (!fs.existsSync(path.join(ROOT, file))) return false;
  if (!anchor) return true;
  return [...read(file).matchAll(/^#+ (.+)$/gm)].some(([, each]) => anchorOf(each) === anchor);
}

/** Each match of `pattern`, which gives a file and an anchor, that leads nowhere. */
const brokenIn = (kind, pattern, resolve = (from, to) => to) =>
  files
    .filter((file) => kind.test(file))
    .flatMap((file) =>
      [...read(file).matchAll(pattern)]
        .filter(([, to, anchor]) => !exists(resolve(file, to), anchor))
        .map(([mention]) => `${file}: ${mention}`),
    );

test("every link and picture in the docs resolves, to its heading", () => {
  const link = /\]\((?!https?:)([^)#]*)(?:#([^)]+))?\)/g;
  const beside = (from, to) => (to ? path.join(path.dirname(from), to) : from);
  expect(brokenIn(/\.md$/, link, beside)).toEqual([]);
});

test("every source path that the docs give exists", () => {
  const source = /`((?:client|server|rules|scripts|bench|e2e)\/[a-z\w/.-]*)`/g;
  const generated = /client\/(\.env|ios|android|dist)|GROUP|LANGUAGE/;
  expect(brokenIn(/\.md$/, source).filter((each) => !generated.test(each))).toEqual([]);
});

test("every docs page that the code names exists", () => {
  expect(brokenIn(/\.js(on)?$/, /\b(docs\/[\w-]+\.md)(?:#([\w-]+))?/g)).toEqual([]);
});
