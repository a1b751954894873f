// One signed-in phone or browser.

module.exports = (sequelize, DataTypes) => {
  const Session = sequelize.define("Session", {
    id: { type: DataTypes.UUID, defaultValue: DataTypes.UUIDV4, primaryKey: true },
    refreshHash: DataTypes.TEXT,
    expiresAt: DataTypes.DATE,
  });

  Session.associate = (models) => {
    Session.belongsTo(models.User, { foreignKey: "userId", as: "user" });
  };

  return Session;
};
