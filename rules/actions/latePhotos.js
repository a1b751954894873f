// Adding the photos that a defect from a checker's list came without.

const { isAsLodged, photosIn } = require("../photos");
const { OPEN, only } = require("./terms");

module.exports = {
  addPhotos: {
    by: only("owner", "staff"),
    from: OPEN,
    anyRound: true,
    related: (defect, { photos }) => ({
      photos: [
        ...defect.photos.filter(isAsLodged),
        ...photosIn("before", 1, photos),
        ...defect.photos.filter((photo) => !isAsLodged(photo)),
      ],
    }),
  },
};
