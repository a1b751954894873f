// Defines every model in this folder, then lets each declare its associations.

const fs = require("node:fs");
const { DataTypes } = require("sequelize");

module.exports = function defineModels(sequelize) {
  for (const file of fs.readdirSync(__dirname)) {
    if (file !== "index.js") require(`./${file}`)(sequelize, DataTypes);
  }
  for (const model of Object.values(sequelize.models)) model.associate?.(sequelize.models);
  return sequelize.models;
};
