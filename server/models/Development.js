// A site that is being handed over.

module.exports = (sequelize, DataTypes) =>
  sequelize.define("Development", {
    id: { type: DataTypes.UUID, defaultValue: DataTypes.UUIDV4, primaryKey: true },
    name: DataTypes.TEXT,
    timezone: DataTypes.TEXT,
    rescheduleCutoffHours: DataTypes.INTEGER,
    defaultRepairDays: DataTypes.INTEGER,
    liabilityEndsOn: DataTypes.DATEONLY,
  });
