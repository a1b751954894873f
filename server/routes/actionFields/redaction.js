// Requests that change what the contractor is shown.

const { note } = require("../fields");

module.exports = {
  reword: { fields: { note } },
};
