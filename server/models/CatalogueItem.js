// A kind of defect that owners can choose in one room. Archived, never deleted.

module.exports = (sequelize, DataTypes) => {
  const CatalogueItem = sequelize.define("CatalogueItem", {
    id: { type: DataTypes.UUID, defaultValue: DataTypes.UUIDV4, primaryKey: true },
    room: DataTypes.TEXT,
    category: DataTypes.TEXT,
    item: DataTypes.TEXT,
    repairDays: DataTypes.INTEGER,
    archivedAt: DataTypes.DATE,
  });

  CatalogueItem.associate = (models) => {
    CatalogueItem.belongsTo(models.Development, { foreignKey: "developmentId", as: "development" });
  };

  return CatalogueItem;
};
