// An account, which has exactly one role.

module.exports = (sequelize, DataTypes) =>
  sequelize.define("User", {
    id: { type: DataTypes.UUID, defaultValue: DataTypes.UUIDV4, primaryKey: true },
    authSubject: DataTypes.TEXT,
    role: DataTypes.TEXT,
    displayName: DataTypes.TEXT,
    email: DataTypes.TEXT,
    phone: DataTypes.TEXT,
    companyName: DataTypes.TEXT,
    mailNotices: { type: DataTypes.BOOLEAN, defaultValue: true },
    language: DataTypes.TEXT,
    passwordHash: DataTypes.TEXT,
  });
