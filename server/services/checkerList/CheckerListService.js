// Bringing in a checker's list: reading it for a preview, and lodging it whole.

const { createHash } = require("node:crypto");
const pLimit = require("p-limit");
const { photosProblem } = require("../../../rules/inputs");
const { t } = require("../../../rules/language");
const { LIMITS } = require("../../../rules/limits");
const db = require("../../database");
const once = require("../../database/once");
const { Refusal, tooLarge } = require("../../errors");
const LodgingService = require("../defects/LodgingService");
const MediaService = require("../media/MediaService");
const UnitTypeService = require("../plans/UnitTypeService");
const CatalogueService = require("../setup/CatalogueService");
const refuseBadLines = require("../setup/refuseBadLines");
const readCheckerList = require("./readCheckerList");

/** Few enough that another user's photo never waits behind more than one of them. */
const PICTURES_AT_ONCE = 3;

const keysOf = (rows) => rows.flatMap(({ photoKeys }) => photoKeys);

async function read(caller, unitId, list) {
  const unit = await db.row("SELECT id AS unit_id, development_id FROM units WHERE id = $unitId", {
    unitId,
  });
  caller.inScope(unit, "unit");
  const catalogue = await CatalogueService.list(caller, { developmentId: unit.developmentId });
  const rooms = await UnitTypeService.roomsOf(unitId);
  const own = catalogue.filter(({ room }) => rooms.includes(room));
  return readCheckerList(list, own.length > 0 ? own : catalogue);
}

/** The rows with their pictures uploaded as `photoKeys`, and a `photoProblem` for any that was not. */
async function withPhotos(caller, rows) {
  // One stored picture can be shown on every row.
  const bytes = rows.flatMap(({ images }) => images).reduce((sum, { size }) => sum + size, 0);
  if (bytes > LIMITS.unpackedWorkbookBytes) {
    throw tooLarge(t("That workbook's pictures are over the limit together. Split it in two."));
  }
  const inTurn = pLimit(PICTURES_AT_ONCE);
  let failure;
  async function store(image) {
    try {
      return failure ? {} : { key: await MediaService.upload(caller, image) };
    } catch (error) {
      const isOfPicture = error instanceof Refusal && [413, 415].includes(error.status);
      if (!isOfPicture) failure ??= error;
      return { problem: error.message };
    }
  }

  const stored = await Promise.all(
    rows.map(async ({ images, ...row }) => {
      const kept = images.slice(0, LIMITS.photosPerPhase);
      const results = await Promise.all(kept.map((image) => inTurn(store, image)));
      const tooMany = kept.length < images.length && photosProblem(images.length, "before");
      return {
        ...row,
        photoKeys: results.flatMap(({ key }) => key ?? []),
        photoProblem: results.find(({ problem }) => problem)?.problem || tooMany || null,
      };
    }),
  );
  if (!failure) return stored;
  await MediaService.discard(caller, keysOf(stored));
  throw failure;
}

const problemsIn = (rows, field) =>
  rows
    .filter((row) => row[field])
    .map(({ line, sheet, [field]: error }) => ({ line, ...(sheet && { sheet }), error }));

/** What the list says, which its match to the catalogue is no part of. */
function fingerprintOf(unitId, rows) {
  const said = rows.map(({ sticker, locationNote }) => [sticker, locationNote]);
  return `list ${unitId} ${createHash("sha256").update(JSON.stringify(said)).digest("base64url")}`;
}

const isRepeat = (caller, requestId) =>
  db.row("SELECT true FROM receipts WHERE actor_id = $actorId AND request_id = $requestId", {
    actorId: caller.id,
    requestId,
  });

class CheckerListService {
  /** Lodges nothing. The list's pictures become the caller's uploads. */
  static async preview(caller, unitId, list) {
    const { rows, leftOut } = await read(caller, unitId, list);
    return { rows: await withPhotos(caller, rows), leftOut };
  }

  /** Lodges every row or none, once for each `requestId`, and gives the defects' ids. */
  static lodge(caller, { requestId, rows, ...list }) {
    const fingerprint = fingerprintOf(list.unitId, rows);
    return once(caller, requestId, fingerprint, () => LodgingService.lodgeAll(caller, list, rows));
  }

  /** Both steps at once. Any row that a preview would ask about refuses the list. */
  static async importList(caller, request, list) {
    const { rows } = await read(caller, request.unitId, list);
    if (await isRepeat(caller, request.requestId)) {
      return CheckerListService.lodge(caller, { ...request, rows });
    }
    refuseBadLines(problemsIn(rows, "error"));
    const stored = await withPhotos(caller, rows);
    try {
      refuseBadLines(problemsIn(stored, "photoProblem"));
      return await CheckerListService.lodge(caller, { ...request, rows: stored });
    } finally {
      await MediaService.discard(caller, keysOf(stored));
    }
  }
}

module.exports = CheckerListService;
