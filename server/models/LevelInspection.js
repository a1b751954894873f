// Staff's mark that the common property of one level has been inspected.

module.exports = (sequelize, DataTypes) =>
  sequelize.define("LevelInspection", {
    developmentId: { type: DataTypes.UUID, primaryKey: true },
    level: { type: DataTypes.INTEGER, primaryKey: true },
    inspectedBy: DataTypes.UUID,
    inspectedAt: DataTypes.DATE,
  });
