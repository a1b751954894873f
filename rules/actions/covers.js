// Changing what a contractor is shown of a photo. Owners can hide more; only staff can hide less.

const { coversAfter } = require("../covers");
const { STATUSES, only } = require("./terms");

const onPhoto = (by, changeOf) => ({
  by,
  from: STATUSES,
  anyRound: true,
  related({ photos, comments }, facts) {
    const changed = (photo) =>
      photo.storageKey === facts.storageKey ? { ...photo, ...changeOf(photo, facts) } : photo;
    return {
      photos: photos.map(changed),
      comments: comments?.map((comment) => ({ ...comment, photos: comment.photos.map(changed) })),
    };
  },
});

const withCovers = (photo, facts) => ({ covers: coversAfter(photo, facts) });

module.exports = {
  coverPhoto: onPhoto(only("owner", "staff"), withCovers),
  uncoverPhoto: onPhoto(only("staff"), withCovers),
  withholdPhoto: onPhoto(only("owner", "staff"), (photo, { withheld }) => ({
    withheld,
    unreadable: withheld && photo.unreadable,
  })),
};
