// The firm, and perhaps the worker, that usually takes one category or item in a development.

module.exports = (sequelize, DataTypes) =>
  sequelize.define("UsualContractor", {
    developmentId: { type: DataTypes.UUID, primaryKey: true },
    category: { type: DataTypes.TEXT, primaryKey: true },
    item: { type: DataTypes.TEXT, primaryKey: true },
    firmId: DataTypes.UUID,
    contractorId: DataTypes.UUID,
  });
