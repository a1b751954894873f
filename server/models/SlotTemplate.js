// One weekly slot, between optional first and last dates.

module.exports = (sequelize, DataTypes) =>
  sequelize.define("SlotTemplate", {
    id: { type: DataTypes.UUID, defaultValue: DataTypes.UUIDV4, primaryKey: true },
    developmentId: DataTypes.UUID,
    kind: DataTypes.TEXT,
    weekday: DataTypes.INTEGER,
    start: { type: DataTypes.TEXT, field: "start_time" },
    end: { type: DataTypes.TEXT, field: "end_time" },
    capacity: DataTypes.INTEGER,
    firstDate: DataTypes.DATEONLY,
    lastDate: DataTypes.DATEONLY,
  });
