// A photo, with URLs signed for its reader.

const { linksFor } = require("../services/media/mediaLinks");

class PhotoSerializer {
  static links(storageKey, caller) {
    const { url, thumbnailUrl } = linksFor(storageKey, caller.id);
    return { url, thumbnailUrl };
  }

  static forReader({ storageKey, phase, round, marks }, caller) {
    const links = PhotoSerializer.links(storageKey, caller);
    return { storageKey, phase, round, ...links, ...(marks && { marks }) };
  }

  /** For owners and staff, with what is kept from the contractor. */
  static original(photo, caller) {
    const { withheld, unreadable, covers } = photo;
    return { ...PhotoSerializer.forReader(photo, caller), withheld, unreadable, covers };
  }
}

module.exports = PhotoSerializer;
