// A case's texts word by word, and people's choices about which words its contractor reads.

const { t } = require("../../../rules/language");
const db = require("../../database");
const { insertRecords, updateRecords } = require("../../database/records");
const { conflict, notFound } = require("../../errors");
const foldText = require("../redaction/foldText");
const Masker = require("../redaction/Masker");
const { textsOf } = require("./contractorTexts");
const MaskedCopyService = require("./MaskedCopyService");
const maskersFor = require("./maskersFor");

const MOST_CHOICES = 500;
const LONGEST_CHOICE = 200;

// Chinese has no spaces, so each character is a word to tap.
const WORD = /(\p{sc=Han}|(?:(?!\p{sc=Han})[\p{L}\p{M}\p{N}])+)/u;

const folded = (words) => foldText(words).lower;

/** Only staff are sent what was hidden: an owner may not be the one who wrote it. */
function partsOf({ text, hidden, own }, role) {
  if (hidden && role !== "staff") return [{ text: Masker.HIDDEN, state: "locked" }];
  if (hidden) return [{ text, state: own || text.length > LONGEST_CHOICE ? "locked" : "hidden" }];
  return text
    .split(WORD)
    .map((part, at) => ({ text: part, state: at % 2 ? "shown" : "gap" }))
    .filter((part) => part.text);
}

class WordingService {
  static MOST_CHOICES = MOST_CHOICES;
  static LONGEST_CHOICE = LONGEST_CHOICE;

  /**
   * Every text that a defect's contractor gets, as `{ id, kind, reworded, original, parts }`. The
   * caller must already reach the defect.
   */
  static async textsFor({ role }, id) {
    const defect = await db.row("SELECT * FROM defects WHERE id = $id", { id });
    const masker = (await maskersFor([defect]))(defect);
    const partsIn = (text) => masker.pieces(text).flatMap((piece) => partsOf(piece, role));
    const note = { id: "note", kind: "note", text: defect.locationNote, sent: true };
    const written = [{ ...note, reworded: defect.contractorNote }, ...(await textsOf([id]))]
      .filter(({ sent, kind }) => sent && (role === "staff" || kind !== "staffComment"))
      .map(({ id, kind, text, reworded }) => ({
        id,
        kind,
        reworded: reworded !== null,
        original: role === "staff" ? text : null,
        parts: partsIn(reworded ?? text),
      }));
    const labels = new Set([defect.commonArea, defect.room, defect.category, defect.item]);
    const parts = [...labels]
      .filter(Boolean)
      .flatMap((label) => [{ text: " · ", state: "gap" }, ...partsIn(label)])
      .slice(1);
    if (defect.sticker) {
      const pieces = masker.stickerPieces(defect.sticker, defect.contractorNote ?? note.text);
      parts.push(
        { text: " · Sticker ", state: "gap" },
        ...pieces.flatMap((piece) => partsOf(piece, role)),
      );
    }
    return [{ id: "place", kind: "place", reworded: false, original: null, parts }, ...written];
  }

  /** Hides or uncovers words in every text of a case, those still to come included. */
  static async choose(caller, defectId, typed, hidden) {
    const phrases = [...new Set(typed.map(folded))].filter(Boolean);
    // Words that were hidden one by one are shown as one piece, and uncovered together.
    const replaced = hidden ? phrases : phrases.flatMap((each) => [each, ...each.split(WORD)]);
    await db.rows(
      "DELETE FROM word_choices WHERE defect_id = $defectId AND words = ANY($replaced::text[])",
      { defectId, replaced },
    );
    const rows = phrases.map((words) => ({ defectId, words, hidden, chosenBy: caller.id }));
    await insertRecords("word_choices", rows);
    const { count } = await db.row(
      "SELECT count(*)::int FROM word_choices WHERE defect_id = $defectId",
      { defectId },
    );
    if (count > MOST_CHOICES) {
      throw conflict(
        "tooManyWords",
        t("Too many words were chosen on this case. Staff can reword it."),
      );
    }
    await MaskedCopyService.remakeCases([defectId]);
  }

  /** Gives the contractor `note` in place of one of a case's texts, or with none the text again. */
  static async reword(caller, defectId, textId, note) {
    const text = (await textsOf([defectId])).find(({ id }) => id === textId);
    if (!text) throw notFound("text");
    const row = { id: textId, reworded: note || null, rewordedBy: note ? caller.id : null };
    await updateRecords(text.source, ["reworded", "rewordedBy"], [row]);
    await MaskedCopyService.remakeCases([defectId]);
  }
}

module.exports = WordingService;
