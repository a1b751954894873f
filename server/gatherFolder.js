// Joins the exports of all the modules in a folder, apart from its index.

const { readdirSync } = require("node:fs");
const path = require("node:path");

module.exports = function gatherFolder(folder) {
  const names = readdirSync(folder).filter((name) => /^\w+\.js$/.test(name) && name !== "index.js");
  return Object.assign({}, ...names.map((name) => require(path.join(folder, name))));
};
