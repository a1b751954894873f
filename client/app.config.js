module.exports = {
  name: "Handover",
  slug: "handover",
  scheme: "handover",
  userInterfaceStyle: "light",
  web: { output: "single" },
};
