// Finds English that skips the translator, in the code that owners and contractors load.

const fs = require("node:fs");
const path = require("node:path");
const espree = require("espree");
const { ROOT, SYNTAX } = require("./sentences");

const PARTS = "client/src/parts";
// Written over a statement or a property, or anywhere in a file's first comment.
const MEANT = /\bin English\b/i;
const SPOKEN_PROPS = /^(title|label|placeholder|hint|detail|message|aria-label|\w+(Label|Title))$/;
const SENTENCE = /^[A-Z][a-z']+[,:]? +\S*[a-z…]/;
const TRANSLATORS = ["t", "plural", "msg"];
const NAMES = /Handover|Blk/g;

const sourceOf = (file) => fs.readFileSync(path.join(ROOT, file), "utf8");

function importsOf(file) {
  return [...sourceOf(file).matchAll(/(?:from |require\()"(\.[^"]*)"/g)]
    .map(([, target]) => path.posix.join(path.posix.dirname(file), target))
    .flatMap((stem) => [`${stem}.js`, `${stem}.web.js`, `${stem}/index.js`])
    .filter((each) => fs.existsSync(path.join(ROOT, each)));
}

function filesLoaded() {
  const parts = fs.readdirSync(path.join(ROOT, PARTS)).filter((name) => !/^staff/.test(name));
  const files = new Set(["client/App.js", ...parts.map((name) => `${PARTS}/${name}`)]);
  for (const file of files) importsOf(file).forEach((each) => files.add(each));
  return [...files];
}

function textOf(node) {
  if (node.type === "TemplateLiteral") return node.quasis.map(({ value }) => value.raw).join("…");
  return typeof node.value === "string" ? node.value.trim() : "";
}

/** `spoken` is true where any word would be read by a user, and not only a whole sentence. */
function* bareIn(node, isMeant, spoken = false) {
  const { type, callee, name, key } = node;
  if (isMeant(node) || ["Error", ...TRANSLATORS].includes(callee?.name)) return;
  const text = textOf(node);
  const words = text.replace(NAMES, "");
  const isBare =
    type === "JSXText" ? /[a-z]{2}/ : spoken ? /^[A-Z][a-z]|[a-z]{2} | [a-z]{2}/ : SENTENCE;
  if (isBare.test(words) || callee?.name === "countOf") yield { line: node.loc.start.line, text };

  const passesOn = /^(Conditional|Logical|JSX)Expression/.test(type);
  const speaks = SPOKEN_PROPS.test(name?.name ?? key?.name) || type === "JSXElement";
  for (const child of espree.VisitorKeys[type].flatMap((field) => node[field] ?? [])) {
    if (child) yield* bareIn(child, isMeant, speaks || (spoken && passesOn));
  }
}

/** @returns {{ line, text }[]} */
function bareEnglishIn(source) {
  const tree = espree.parse(source, { ...SYNTAX, comment: true, loc: true });
  if (MEANT.test(source.split("\n\n")[0])) return [];
  const marks = tree.comments.filter(({ value }) => MEANT.test(value));
  const isMeant = ({ type, loc }) =>
    type !== "Program" && marks.some((mark) => mark.loc.end.line === loc.start.line - 1);
  return [...bareIn(tree, isMeant)];
}

/** Each as "FILE:LINE TEXT". */
const findBareEnglish = () =>
  filesLoaded().flatMap((file) =>
    bareEnglishIn(sourceOf(file)).map(({ line, text }) => `${file}:${line} ${text}`),
  );

module.exports = { bareEnglishIn, findBareEnglish };
