// The request that makes a case new again.

module.exports = { takeBack: { fields: {} } };
