// A comment, for each side that reads it.

const PhotoSerializer = require("./PhotoSerializer");
const pick = require("./pick");

const SHARED = [
  "id",
  "kind",
  "round",
  "authorRole",
  "to",
  "question",
  "ready",
  "text",
  "at",
  "mine",
];

const FIELDS = {
  owner: [...SHARED, "firmName"],
  staff: [...SHARED, "firmName", "authorId", "authorName"],
};

class CommentSerializer {
  static onCase(comment, caller) {
    const photos = comment.photos.map((photo) => PhotoSerializer.original(photo, caller));
    return { ...pick(comment, FIELDS[caller.role]), photos };
  }

  /** One of the `notes` beside a job. */
  static onJob(comment, caller) {
    const photos = comment.photos.map((photo) => PhotoSerializer.forReader(photo, caller));
    return { ...pick(comment, [...SHARED, "defectId", "earlierFirm"]), photos };
  }
}

module.exports = CommentSerializer;
