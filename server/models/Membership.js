// A user's place in a development and, for an owner, in one unit. Kept after it ends.

module.exports = (sequelize, DataTypes) => {
  const Membership = sequelize.define("Membership", {
    id: { type: DataTypes.UUID, defaultValue: DataTypes.UUIDV4, primaryKey: true },
    endedAt: DataTypes.DATE,
  });

  Membership.associate = (models) => {
    Membership.belongsTo(models.User, { foreignKey: "userId", as: "user" });
    Membership.belongsTo(models.Development, { foreignKey: "developmentId", as: "development" });
    Membership.belongsTo(models.Unit, { foreignKey: "unitId", as: "unit" });
  };

  return Membership;
};
