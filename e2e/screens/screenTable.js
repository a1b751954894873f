// The app's own screen tables, read without the screens: Node cannot load React Native.

const fs = require("node:fs");
const path = require("node:path");
const vm = require("node:vm");

const NAVIGATION = path.join(__dirname, "../../client/src/navigation");

/** The exports of a module in the navigation folder. What it imports from elsewhere does nothing. */
function exportsOf(file) {
  const scope = {};
  const source = fs
    .readFileSync(path.join(NAVIGATION, `${file}.js`), "utf8")
    .replace(/^import ([^;]+) from "(.+)";$/gm, (line, names, from) => {
      const table = from.startsWith("./") ? exportsOf(from) : {};
      for (const name of names.match(/\w+/g)) scope[name] = table[name] ?? (() => {});
      return "";
    })
    .replace(/^export const /gm, "var ")
    .replace(/^export /gm, "");
  vm.runInNewContext(source, scope);
  return scope;
}

/** Each `{ name, path }` that `role` can reach. Without a role, those before sign-in. */
function screensOf(role) {
  const { tabs, stack, access } = exportsOf("routes").routesFor(role);
  return role ? [...tabs, ...stack] : [...access];
}

module.exports = { screensOf };
