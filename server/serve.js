// Listens for requests, on a database that is already open.

const { once } = require("node:events");
const buildApp = require("./app");
const { settings, publicOrigin } = require("./config/settings");

module.exports = async function serve() {
  const server = buildApp().listen(settings.port, settings.host);
  await once(server, "listening");
  settings.port = server.address().port;
  console.log(`Handover is ready at ${publicOrigin()}`);
  return server;
};
