// Words the mailed summary of a weekly report.

const { figuresOf } = require("../../rules/reportFigures");
const { verdictOf, weekLabel } = require("../../rules/weeks");
const { formatCount } = require("../../rules/wording");
const { publicOrigin } = require("../config/settings");

const listed = (figures) => figures.map(({ label, text }) => `${label}: ${text}.`).join(" ");

module.exports = function weeklyLetter({ email, developmentId, developmentName }, report) {
  const { weekEnding } = report;
  const { holders, clocks } = figuresOf(report, weekEnding);
  const { headline, detail } = verdictOf(report);
  const query = new URLSearchParams({ developmentId, weekEnding });
  return {
    to: email,
    subject: `${developmentName}: weekly report, ${weekLabel(weekEnding)}`,
    language: "en",
    parts: [
      `${headline}: ${detail}`,
      `Overdue: ${formatCount(report.overdue)}. ${listed(holders)}`,
      `The one-month clock. ${listed(clocks)}`,
      { label: "Open the weekly report", link: `${publicOrigin()}/weekly-report?${query}` },
      "You asked for this summary. You can stop it at the foot of the report.",
    ],
  };
};
