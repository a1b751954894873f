// Reads the photos that no contractor has asked for yet.

const ReadingService = require("../covers/ReadingService");

module.exports = {
  name: "unreadPhotos",
  schedule: "* * * * *",
  // A long queue must not hold up other scheduled work.
  run: async () => void ReadingService.run(),
};
