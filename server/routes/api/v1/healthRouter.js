// Says that the server is up. Phones also probe it to learn whether they have a connection.

const { guardedRouter } = require("../../guardedRouter");

const router = guardedRouter();

router.get("/health", { summary: "Check that the server is up", roles: "public" }, () => ({
  status: "ok",
}));

module.exports = router;
