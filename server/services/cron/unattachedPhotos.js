// Deletes uploads that no defect or sign-off came to use.

const MediaService = require("../media/MediaService");

module.exports = {
  name: "unattachedPhotos",
  schedule: "30 3 * * *",
  run: MediaService.sweepUnattached,
};
