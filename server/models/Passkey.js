// The public half of a passkey that signs one user in.

module.exports = (sequelize, DataTypes) => {
  const Passkey = sequelize.define("Passkey", {
    id: { type: DataTypes.UUID, defaultValue: DataTypes.UUIDV4, primaryKey: true },
    credentialId: DataTypes.TEXT,
    publicKey: DataTypes.TEXT,
    counter: DataTypes.BIGINT,
    createdAt: DataTypes.DATE,
    lastUsedAt: DataTypes.DATE,
  });

  Passkey.associate = (models) => {
    Passkey.belongsTo(models.User, { foreignKey: "userId", as: "user" });
  };

  return Passkey;
};
