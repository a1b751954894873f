// A development's blocks, and the check that a place on its common property exists.

const { blocksOf, commonPlaceProblems } = require("../../../rules/commonProperty");
const db = require("../../database");
const { invalid } = require("../../errors");

const listBlocks = async (developmentId) =>
  blocksOf(
    await db.rows(
      "SELECT block, max(level) AS level FROM units WHERE development_id = $developmentId GROUP BY 1",
      { developmentId },
    ),
  );

async function requirePlace({ developmentId, block, level }) {
  const problems = commonPlaceProblems({ block, level }, await listBlocks(developmentId));
  const problem = problems.block ?? problems.level;
  if (problem) throw invalid(problem, { code: "noSuchPlace" });
}

module.exports = { listBlocks, requirePlace };
