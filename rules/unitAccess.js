// How a contractor gets into a unit.

const ACCESS_LABELS = { appointment: "By appointment", keyAtOffice: "Key at the office" };

const hasKeyAtOffice = ({ access }) => access === "keyAtOffice";

module.exports = { ACCESS_LABELS, hasKeyAtOffice };
