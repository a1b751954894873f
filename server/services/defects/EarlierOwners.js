// What a unit's present owners get of the time before them: the contractor's copy of each note and
// photo, and inspections without their signer. Staff get everything.

const db = require("../../database");
const { textsOf } = require("./contractorTexts");
const maskersFor = require("./maskersFor");

const SIGNER = "an earlier owner";

/** SQL on `defects d`. A note that a present owner has corrected is theirs. */
const noteIsEarlier = (from) => `d.lodged_at < ${from} AND NOT EXISTS (
  SELECT FROM audit_entries WHERE defect_id = d.id AND action = 'correct' AND actor_role = 'owner'
    AND at >= ${from} AND detail -> 'before' -> 'locationNote' IS NOT NULL)`;

const bought = (caller) => caller.memberships.filter(({ ownedFrom }) => ownedFrom);

/** The copies of those of these defects that were lodged before the caller's time, by id. */
async function copiesOf(caller, ids) {
  if (bought(caller).length === 0) return new Map();
  const copies = await db.rows(
    `SELECT d.id, d.development_id, d.unit_id, d.masked_room, d.masked_sticker,
       d.location_note AS present_note,
       CASE WHEN ${noteIsEarlier("unit.since")} THEN d.masked_note END AS masked_note,
       (SELECT coalesce(json_object_agg(storage_key, CASE WHEN NOT m.withheld THEN m.copy_key END), '{}')
         FROM photos JOIN media m USING (storage_key)
         WHERE defect_id = d.id AND taken_at < unit.since) AS copy_keys
     FROM defects d JOIN json_to_recordset($units) unit (id uuid, since timestamptz)
       ON unit.id = d.unit_id AND d.lodged_at < unit.since
     WHERE d.id = ANY($ids::uuid[])`,
    {
      ids,
      units: JSON.stringify(
        bought(caller).map(({ unitId, ownedFrom }) => ({ id: unitId, since: ownedFrom })),
      ),
    },
  );
  return new Map(copies.map((copy) => [copy.id, copy]));
}

const wordingIn = (row, copy) => ({
  ...row,
  ...(copy && {
    room: copy.maskedRoom,
    sticker: copy.maskedSticker,
    locationNote: copy.maskedNote ?? row.locationNote,
  }),
});

const photosIn = (photos, { copyKeys }) =>
  photos
    ?.map((photo) =>
      photo.storageKey in copyKeys ? { ...photo, storageKey: copyKeys[photo.storageKey] } : photo,
    )
    .filter(({ storageKey }) => storageKey);

/** A function from any text of these defects to what a contractor gets of it, or would. */
async function copierFor(copies) {
  if (copies.size === 0) return (id, text) => text;
  const maskerOf = await maskersFor([...copies.values()]);
  const sent = await textsOf([...copies.keys()]);
  return (id, text) =>
    sent.find((each) => each.defectId === id && each.text === text)?.maskedText ??
    maskerOf(copies.get(id)).mask(text);
}

class EarlierOwners {
  /** Whether something that happened in a unit at `at` was before the caller's time there. */
  static precedes(caller, unitId, at) {
    const from = bought(caller).find((each) => each.unitId === unitId)?.ownedFrom;
    return Boolean(from) && new Date(at) < new Date(from);
  }

  /** Rows of defects, with or without `photos` and `timeline`, as the caller may read them. */
  static async defectsFor(caller, defects) {
    const copies = await copiesOf(
      caller,
      defects.map(({ id }) => id),
    );
    if (copies.size === 0) return defects;
    const copyOf = defects.some(({ timeline }) => timeline) && (await copierFor(copies));
    return defects.map((defect) => {
      const copy = copies.get(defect.id);
      if (!copy) return defect;
      const entryIn = (entry) =>
        entry.note && EarlierOwners.precedes(caller, defect.unitId, entry.at)
          ? { ...entry, note: copyOf(defect.id, entry.note) }
          : entry;
      return {
        ...wordingIn(defect, copy),
        fromEarlierOwner: true,
        photos: photosIn(defect.photos, copy),
        timeline: defect.timeline?.map(entryIn),
      };
    });
  }

  /** A defect's comments as the caller may read them. Ready words are nobody's own. */
  static async commentsFor(caller, { id, unitId }, comments) {
    const isEarlier = ({ at }) => EarlierOwners.precedes(caller, unitId, at);
    if (!comments.some(isEarlier)) return comments;
    const copies = await copiesOf(caller, [id]);
    const copyOf = await copierFor(copies);
    const copied = ({ text, ready, photos }) => ({
      text: ready ? text : copyOf(id, text),
      photos: photosIn(photos, copies.get(id)),
    });
    return comments.map((each) => (isEarlier(each) ? { ...each, ...copied(each) } : each));
  }

  /** A signed inspection as the caller may read it. Their own can still quote an earlier note. */
  static async inspectionFor(caller, inspection) {
    if (bought(caller).length === 0) return inspection;
    const { unitId, signedAt, items, unapplied } = inspection;
    const copies = await copiesOf(
      caller,
      [...items, ...unapplied].map(({ defectId }) => defectId),
    );
    const isEarlier = EarlierOwners.precedes(caller, unitId, signedAt);
    const masker = (await maskersFor([inspection]))(inspection);
    const copyOf = await copierFor(copies);

    // A row that never reached the server has no case, and so no stored copy. Nor has a note that
    // a present owner has since corrected.
    function quoted(row) {
      const copy = copies.get(row.defectId);
      if (!copy && !isEarlier) return row;
      const isOwn = !isEarlier && row.locationNote === copy.presentNote;
      return {
        ...row,
        room: copy?.maskedRoom ?? masker.mask(row.room),
        ...(row.locationNote && {
          locationNote:
            copy?.maskedNote ?? (isOwn ? row.locationNote : masker.mask(row.locationNote)),
        }),
        ...(isEarlier && row.note && { note: copy ? copyOf(row.defectId, row.note) : null }),
      };
    }
    return {
      ...inspection,
      items: items.map(quoted),
      unapplied: unapplied.map(quoted),
      ...(isEarlier && { signerName: SIGNER, signatureKey: null }),
    };
  }

  /** SQL that keeps a filter by room from confirming a guess at a room's name that is hidden. */
  static roomIsShown(caller, where) {
    const hidden = bought(caller).map(
      ({ unitId, ownedFrom }) =>
        `d.unit_id = ${where.value(unitId)} AND d.lodged_at < ${where.value(ownedFrom)}
           AND d.room <> d.masked_room`,
    );
    return hidden.length === 0 ? "true" : `NOT (${hidden.join(" OR ")})`;
  }

  /** SQL for the text that the caller's search reads in `defects d`. Its values go in `where`. */
  static searchedText(caller, where) {
    const earlier = bought(caller).map(
      ({ unitId, ownedFrom }) =>
        `d.unit_id = ${where.value(unitId)} AND ${noteIsEarlier(where.value(ownedFrom))}`,
    );
    if (earlier.length === 0) return "d.search_text";
    return `CASE WHEN ${earlier.join(" OR ")} THEN searched_text(d.unit_ref, d.block, d.level,
      d.masked_room, d.category, d.item, d.masked_note, '[' || d.masked_sticker || ']')
      ELSE d.search_text END`;
  }
}

module.exports = EarlierOwners;
