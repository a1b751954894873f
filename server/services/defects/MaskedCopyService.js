// Makes stored masked copies again, when what they were made from has changed.

const logger = require("../../config/logger");
const db = require("../../database");
const { updateRecords } = require("../../database/records");
const withNamedLock = require("../../database/withNamedLock");
const Masker = require("../redaction/Masker");
const { TEXT_TABLES, textsOf } = require("./contractorTexts");
const { MASKED_FIELDS, maskedCopy } = require("./maskedCopy");
const maskersFor = require("./maskersFor");

const CASES_AT_ONCE = 5000;
const FROM_THE_START = { developmentId: "00000000-0000-0000-0000-000000000000", caseNumber: 0 };

const CASES = `SELECT id, development_id, case_number, unit_id, common_area, room, category, item,
    location_note, contractor_note, masked_common_area, masked_room, masked_category, masked_item,
    masked_note, sticker, masked_sticker, notes_hidden
  FROM defects`;
const STORED = [...MASKED_FIELDS, "notesHidden"];

/** Writes only the copies that come out differently, which are few. */
async function remake(defects) {
  if (defects.length === 0) return;
  const maskerOf = await maskersFor(defects);
  const byId = new Map(defects.map((defect) => [defect.id, defect]));
  const withHiddenNotes = new Set();
  const changed = [];
  for (const text of await textsOf([...byId.keys()])) {
    const maskedText = maskerOf(byId.get(text.defectId)).mask(text.reworded ?? text.text);
    if (maskedText.includes(Masker.HIDDEN)) withHiddenNotes.add(text.defectId);
    if (maskedText !== text.maskedText) changed.push({ ...text, maskedText });
  }
  for (const table of TEXT_TABLES) {
    const rows = changed.filter(({ source }) => source === table);
    await updateRecords(table, ["maskedText"], rows);
  }

  const stale = defects.flatMap((defect) => {
    const notesHidden = withHiddenNotes.has(defect.id);
    const copy = { id: defect.id, ...maskedCopy(defect, maskerOf(defect)), notesHidden };
    return STORED.every((field) => copy[field] === defect[field]) ? [] : [copy];
  });
  await updateRecords("defects", STORED, stale);
}

const remakeWhere = (column, ids) =>
  db.transaction(async () => {
    const sql = `${CASES} WHERE ${column} = ANY($ids::uuid[]) ORDER BY id FOR NO KEY UPDATE`;
    await remake(await db.rows(sql, { ids }));
  });

/** Brings the next run of cases up to this release's rules. Gives whether none is left. */
async function upgradeSome() {
  const version = Masker.VERSION;
  const reached = await db.row("SELECT * FROM masking_rules WHERE version = $version", { version });
  if (reached?.finished) return true;
  const defects = await db.rows(
    `${CASES} WHERE (development_id, case_number) > ($developmentId, $caseNumber)
     ORDER BY development_id, case_number LIMIT ${CASES_AT_ONCE}`,
    reached ?? FROM_THE_START,
  );
  if (defects.length > 0 && !reached) logger.info("masking stored text by this release's rules");
  await remake(defects);
  const finished = defects.length < CASES_AT_ONCE;
  const { developmentId, caseNumber } = defects.at(-1) ?? FROM_THE_START;
  await db.rows("DELETE FROM masking_rules");
  await db.rows(
    "INSERT INTO masking_rules VALUES (true, $version, $finished, $developmentId, $caseNumber)",
    { version, finished, developmentId, caseNumber },
  );
  return finished;
}

class MaskedCopyService {
  /** Masks every text of these cases again. */
  static remakeCases(ids) {
    return remakeWhere("id", ids);
  }

  /** The same for all of these units' cases. Lock the units first, so that none is being lodged. */
  static remakeUnits(unitIds) {
    return remakeWhere("unit_id", unitIds);
  }

  /**
   * Resolves once every stored copy is by this release's rules. A server waits for it before it
   * listens. Processes that start together take turns, and one that is killed loses a single run.
   */
  static async upgrade() {
    while (!(await withNamedLock("masking", upgradeSome)));
  }
}

module.exports = MaskedCopyService;
