// The contractor who usually takes one category of defect in a development.

module.exports = (sequelize, DataTypes) =>
  sequelize.define("UsualContractor", {
    developmentId: { type: DataTypes.UUID, primaryKey: true },
    category: { type: DataTypes.TEXT, primaryKey: true },
    contractorId: DataTypes.UUID,
  });
