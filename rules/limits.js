// The stated limits on input. The app checks them before sending and the server checks them again.

const LIMITS = Object.freeze({
  bodyBytes: 1024 * 1024,
  unitsPerImport: 10000,
  invitesPerImport: 5000,
  imageBytes: 15 * 1024 * 1024,
  imagePixels: 50_000_000,
  heicPixels: 25_000_000,
  imageEdge: 20_000,
  unpackedImageBytes: 300 * 1024 * 1024,
  photoEdge: 1600,
  photosPerPhase: 6,
  coversPerPhoto: 50,
  unattachedPhotos: 2000,
  unattachedPhotoDays: 30,
  noteLength: 1000,
  commentsPerCase: 500,
  labelLength: 120,
  pageRows: 200,
  bulkDefects: 1000,
  repairDays: 365,
  inviteDays: 14,
  sessionDays: 90,
  cutoffHours: 720,
  passwordMinLength: 10,
  passwordMaxBytes: 72,
  lowestLevel: -9,
  highestLevel: 99,
});

module.exports = { LIMITS };
