// A signed joint inspection. The database refuses to change one.

module.exports = (sequelize, DataTypes) =>
  sequelize.define("Inspection", {
    id: { type: DataTypes.UUID, primaryKey: true },
    unitId: DataTypes.UUID,
    bookingId: DataTypes.UUID,
    conductedBy: DataTypes.UUID,
    signedAt: DataTypes.DATE,
    receivedAt: DataTypes.DATE,
    signerName: DataTypes.TEXT,
    signatureKey: DataTypes.UUID,
    outcome: DataTypes.TEXT,
    items: DataTypes.JSONB,
    unapplied: DataTypes.JSONB,
  });
