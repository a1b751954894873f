// A photo, with URLs signed for its reader.

const { linksFor } = require("../services/media/mediaLinks");

class PhotoSerializer {
  static links(storageKey, caller) {
    const { url, thumbnailUrl } = linksFor(storageKey, caller.id);
    return { url, thumbnailUrl };
  }

  static forReader({ storageKey, phase, round }, caller) {
    return { storageKey, phase, round, ...PhotoSerializer.links(storageKey, caller) };
  }
}

module.exports = PhotoSerializer;
