// How a contractor gets into a unit.

const { msg } = require("./language");

const ACCESS_LABELS = { appointment: msg("By appointment"), keyAtOffice: msg("Key at the office") };

const hasKeyAtOffice = ({ access }) => access === "keyAtOffice";

module.exports = { ACCESS_LABELS, hasKeyAtOffice };
