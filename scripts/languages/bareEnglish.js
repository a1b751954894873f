// Finds English that skips the translator, in the code that owners and contractors load.

const fs = require("node:fs");
const path = require("node:path");
const espree = require("espree");
const { ROOT, SYNTAX } = require("./sentences");
// What only staff read there, or is printed, or is no prose: a whole file, or some of its texts.
const LEFT_IN_ENGLISH = require("./leftInEnglish.json");

const STAFFS_PART = "client/src/parts/staff.js";
const SPOKEN_PROPS = /^(title|label|placeholder|hint|detail|message|aria-label|\w+(Label|Title))$/;
const SENTENCE = /^[A-Z][a-z']+[,:]? +\S*[a-z…]/;
const WORDS = /^[A-Z][a-z]|[a-z]{2} | [a-z]{2}/;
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
  const files = new Set(["client/App.js"]);
  for (const file of files) {
    for (const each of importsOf(file)) if (each !== STAFFS_PART) files.add(each);
  }
  return [...files];
}

function textOf(node) {
  if (node.type === "TemplateLiteral") return node.quasis.map(({ value }) => value.raw).join("…");
  return typeof node.value === "string" ? node.value.trim().replace(/\s+/g, " ") : "";
}

/** `spoken` is true where any word would be read by a user, and not only a whole sentence. */
function* bareIn(node, spoken = false) {
  const { type, callee, name, key } = node;
  if (key?.name === "staff" || ["Error", ...TRANSLATORS].includes(callee?.name)) return;
  const text = textOf(node);
  const pattern = type === "JSXText" ? /[a-z]{2}/ : spoken ? WORDS : SENTENCE;
  if (pattern.test(text.replace(NAMES, ""))) yield text;
  if (callee?.name === "countOf" && node.arguments[1]) yield `countOf ${textOf(node.arguments[1])}`;

  const passesOn = /^(Conditional|Logical|JSX)Expression/.test(type);
  const speaks = SPOKEN_PROPS.test(name?.name ?? key?.name) || type === "JSXElement";
  for (const child of espree.VisitorKeys[type].flatMap((field) => node[field] ?? [])) {
    if (child) yield* bareIn(child, speaks || (spoken && passesOn));
  }
}

/** What stands under a key named `staff` is for staff, and is passed over. */
const bareEnglishIn = (source) => [...new Set(bareIn(espree.parse(source, SYNTAX)))];

/** @returns {{ file, text }[]} */
const findBareEnglish = () =>
  filesLoaded().flatMap((file) => {
    const left = LEFT_IN_ENGLISH[file] ?? [];
    const texts = left === true ? [] : bareEnglishIn(sourceOf(file));
    return texts.filter((text) => !left.includes(text)).map((text) => ({ file, text }));
  });

module.exports = { bareEnglishIn, findBareEnglish };
