// Finds every sentence that the source gives to t, plural or msg.

const fs = require("node:fs");
const path = require("node:path");
const espree = require("espree");
const { COMMON_PROPERTY, SOMETHING_ELSE } = require("../../rules/defectTerms");
const { termKey } = require("../../rules/language");
const { STARTER_CATALOGUE } = require("../../server/config/starterCatalogue");

const ROOT = path.join(__dirname, "../..");
const SYNTAX = { ecmaVersion: "latest", sourceType: "module", ecmaFeatures: { jsx: true } };

const filesIn = (folder) =>
  fs
    .readdirSync(path.join(ROOT, folder), { recursive: true })
    .filter((name) => name.endsWith(".js") && !/__tests__|node_modules/.test(name))
    .map((name) => path.join(folder, name));

function* nodesOf(node) {
  yield node;
  for (const key of espree.VisitorKeys[node.type]) {
    for (const child of [node[key]].flat()) if (child) yield* nodesOf(child);
  }
}

/** The fixed texts that an argument may be, as in `t(late ? "Late" : "On time")`. */
function textsOf(node) {
  if (node?.type === "ConditionalExpression") {
    return [node.consequent, node.alternate].flatMap(textsOf);
  }
  if (node?.type === "TemplateLiteral" && node.quasis.length === 1) {
    return [node.quasis[0].value.cooked];
  }
  return typeof node?.value === "string" ? [node.value] : [];
}

function* sentencesIn(file) {
  const source = fs.readFileSync(path.join(ROOT, file), "utf8");
  if (!/\/language"/.test(source)) return;
  for (const { type, callee, arguments: given } of nodesOf(espree.parse(source, SYNTAX))) {
    if (type !== "CallExpression") continue;
    if (callee.name === "t" || callee.name === "msg") {
      for (const key of textsOf(given[0])) yield { key, file };
    } else if (callee.name === "plural") {
      for (const key of textsOf(given[2])) yield { key, file, one: textsOf(given[1])[0] };
    }
  }
}

const terms = () =>
  [
    ...STARTER_CATALOGUE.flatMap(({ room, category, item }) => [room, category, item]),
    SOMETHING_ELSE,
    COMMON_PROPERTY,
  ].map((english) => ({ key: termKey(english), file: "server/config/starterCatalogue.js" }));

/** @returns {Map<string, { key, file, one?, side: "app"|"server" }>} `one` marks a plural. */
function findSentences() {
  const inFolder = (folder) => filesIn(folder).flatMap((file) => [...sentencesIn(file)]);
  const sides = {
    app: [...inFolder("client/src"), ...inFolder("rules"), ...terms()],
    server: inFolder("server"),
  };
  const found = new Map();
  for (const [side, sentences] of Object.entries(sides)) {
    for (const each of sentences) found.set(each.key, { ...each, side, ...found.get(each.key) });
  }
  return found;
}

module.exports = { ROOT, SYNTAX, findSentences };
