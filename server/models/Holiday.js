// A day on which nothing can be booked. One with no development is bundled, and applies everywhere.

module.exports = (sequelize, DataTypes) =>
  sequelize.define("Holiday", {
    id: { type: DataTypes.UUID, defaultValue: DataTypes.UUIDV4, primaryKey: true },
    developmentId: DataTypes.UUID,
    date: DataTypes.DATEONLY,
    name: DataTypes.TEXT,
    countryCode: DataTypes.TEXT,
  });
