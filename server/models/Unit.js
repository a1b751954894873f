// One flat, named by its block, level and number.

module.exports = (sequelize, DataTypes) => {
  const Unit = sequelize.define("Unit", {
    id: { type: DataTypes.UUID, defaultValue: DataTypes.UUIDV4, primaryKey: true },
    block: DataTypes.TEXT,
    level: DataTypes.INTEGER,
    unitNo: DataTypes.TEXT,
    ref: DataTypes.TEXT,
    handoverStatus: DataTypes.TEXT,
    unitTypeId: DataTypes.UUID,
    mirrored: DataTypes.BOOLEAN,
    liabilityEndsOn: DataTypes.DATEONLY,
  });

  Unit.associate = (models) => {
    Unit.belongsTo(models.Development, { foreignKey: "developmentId", as: "development" });
  };

  return Unit;
};
