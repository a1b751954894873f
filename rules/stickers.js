// The number on the sticker that marks a defect on site.

const { t } = require("./language");
const { LIMITS } = require("./limits");

const STICKER = /^[A-Z\d./-]+$/;

/** " #a 12. " is "A12". Nothing typed is null. */
const tidySticker = (typed) =>
  (typed ?? "")
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[\u2010-\u2015]/g, "-")
    .replace(/\s+/g, "")
    .replace(/^#|[.)]$/g, "") || null;

/** What is kept of a field as it is typed in, which is always a sticker or null. */
const typedSticker = (typed) => typed.toUpperCase().replace(/[^A-Z\d./-]/g, "") || null;

/** Takes a tidied sticker, or none. */
const stickerProblem = (sticker) =>
  !sticker || (sticker.length <= LIMITS.stickerLength && STICKER.test(sticker))
    ? null
    : t("A sticker number has up to {most} letters and digits, such as 17 or A-03.", {
        most: LIMITS.stickerLength,
      });

const withoutPadding = (text) => text.replace(/(?<!\d)0+(?=\d)/g, "");

/** "A-03" and "a3" are one sticker, but "1.2" and "12" are two. */
const keyOf = (sticker) =>
  withoutPadding(sticker)
    .replace(/(?<=[A-Z])[-./]/g, "")
    .replace(/[./]/g, "-");

const CAMERA_NAME =
  /^(IMG|DSC[NF]?|PXL|MVIMG|GOPR|SCREENSHOT|WHATSAPP|PHOTO-\d{4}-)[-_ ]?(IMAGE)?[-_ ]?\d{2,}/;
const LABEL = /^(STICKER|DEFECT|ITEM|TAG|NO|PHOTO|PIC)?[-_ .#]*/;

/**
 * A function from a photo's file name to those of `rows` whose sticker it names. The name must begin
 * with it, as in "12.jpg", "A-03 (2).jpg" or "12b kitchen.jpg", or end with it, as in "kitchen_12.jpg".
 * A camera's own numbering names none.
 */
function stickerMatcher(rows) {
  const byKey = new Map();
  for (const row of rows.filter(({ sticker }) => sticker)) {
    byKey.set(keyOf(row.sticker), [...(byKey.get(keyOf(row.sticker)) ?? []), row]);
  }
  return (fileName) => {
    const name = fileName.toUpperCase().replace(/( ?\(\d+\))?\.[A-Z]{3,4}$/, "");
    if (CAMERA_NAME.test(name)) return [];
    const bare = name.replace(LABEL, "");
    const [start = ""] =
      /^[A-Z]{0,4}[-_ ]?\d+([-._]\d+)?[A-Z]?(?![A-Z\d])|^[A-Z\d]+/.exec(bare) ?? [];
    const numbers = bare.match(/[A-Z]*\d+[A-Z]?/g) ?? [];
    const forms = [
      start,
      start.replace(/(?<=\d)([-._]\d+|[A-Z])$/, ""),
      // With another number in the name, such as a bedroom's, it must say which is the sticker's.
      /(?:STICKER|TAG|#)[-_ ]*([A-Z]*-?\d+)/.exec(name)?.[1],
      numbers.length === 1 && !/(ROOM|BED|BR|BATH)[-_ ]?\d/.test(bare) && numbers[0],
    ];
    const rowsOf = (form) => byKey.get(keyOf(form.replace(/[_ ]/g, "-")));
    return forms.filter(Boolean).map(rowsOf).find(Boolean) ?? [];
  };
}

module.exports = { tidySticker, typedSticker, stickerProblem, stickerMatcher };
