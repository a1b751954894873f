// Which of a unit's rooms a checker means by "MBR", "Bed 2" or "C/Toilet".

const { sameLabel } = require("../../../rules/catalogue");

const BATH = "(?:bath ?room|bath ?rm|bath|toilet|wc|washroom|restroom)";
const BED = "(?:bed ?room|bed ?rm|bed|bdrm|bdr|br|room|rm)";
const MASTER = "(?:master|masters|mstr|main|m)";

/** What people call each kind of room. Bathrooms come first, since "MBR toilet" is not a bedroom. */
const KINDS = [
  ["master bathroom", `(?:${MASTER} ?${BED}?|mb|attached) ?${BATH}|mbt|mt|mba|en ?suite(?: ${BATH})?|${BATH} (?:1|master|mbr)|主人?房?(?:厕所|浴室)`],
  ["common bathroom", `(?:common|comm|com|c|guest) ?${BATH}|cb|cbt|ct|${BATH} (?:2|common)|公用(?:厕所|浴室)`],
  ["bathroom", `${BATH} (\\d)`],
  ["any bathroom", `${BATH}|厕所|浴室`],
  ["master bedroom", `${MASTER} ?${BED}|master|mb|${BED} 1|b 1|主人房|主卧`],
  ["bedroom", `(?:common )?(?:${BED}|b|cr) (\\d)|(\\d) (?:nd|rd|th) ${BED}`],
  ["living", "(?:living|dining|dinning|liv|din|lounge|hall)(?: (?:room|rm|area|hall))?(?: (?:and )?(?:dining|dinning|living|din)(?: (?:room|rm|area))?)?|lr|dr|l d|ld|客厅|饭厅"],
  ["kitchen", "(?:(?:dry|wet) )?kitchen|kitch|kit|ktn|厨房"],
  ["yard", "(?:service |svc )?yard|sy|laundry"],
  ["shelter", "(?:household |house hold |home |bomb |hh )?shelter|hs|hhs|h s"],
  ["balcony", "balcony|balc|bal|pes|阳台"],
  ["ledge", "(?:(?:ac|a c|aircon|air con) )?ledge|acl"],
  ["foyer", "(?:main )?(?:entrance|entry|entryway)(?: foyer)?|foyer|玄关"],
  ["study", "study"],
  ["store", "store ?room|store|utility"],
  ["corridor", "corridor|hallway|passage(?:way)?|walkway"],
  ["any bedroom", "bed ?room"],
].map(([kind, pattern]) => [kind, new RegExp(`(?<= )(?:${pattern})(?: (?:room|area))?(?= )`, "u")]); // prettier-ignore

const NUMBERS = { one: 1, two: 2, three: 3, four: 4, five: 5 };

const spaced = (text) =>
  ` ${(
    text
      .toLowerCase()
      .replace(/['’]s/g, "")
      .match(/\p{L}+|\d+/gu) ?? []
  )
    .map((word) => (Object.hasOwn(NUMBERS, word) ? NUMBERS[word] : word.replace(/^0+(?=\d)/, "")))
    .join(" ")} `;

/** The first room that a text names: its `kind`, the `words` for it and the text's `rest`. */
function kindIn(text) {
  const words = spaced(text);
  const [first] = KINDS.flatMap(([kind, pattern]) => {
    const match = pattern.exec(words);
    return match ? [{ kind, match }] : [];
  }).sort((a, b) => a.match.index - b.match.index || b.match[0].length - a.match[0].length);
  if (!first) return null;
  const { kind, match } = first;
  return {
    kind: `${kind}${match[1] ?? match[2] ?? ""}`,
    words: match[0],
    rest: words.replace(match[0], "").trim(),
  };
}

/**
 * A function from a text to `{ room, isWhole, rest }`, or null if it names no room. `room` is one of
 * `rooms`, or undefined where the unit has no such room, or more than one. `isWhole` says that the
 * text is the room's name and no more.
 */
module.exports = function roomFinder(rooms) {
  const known = rooms
    .map((room) => ({ room, name: spaced(room), ...kindIn(room) }))
    .sort((a, b) => b.name.length - a.name.length);

  function roomOf({ kind, words }) {
    const [, any] = kind.split("any ");
    const fitting = known.filter((each) => (any ? each.kind?.includes(any) : each.kind === kind));
    const named = fitting.filter(({ name }) => name.includes(` ${words.split(" ")[0]} `));
    return [fitting, !any && named].find((each) => each.length === 1)?.[0].room;
  }

  return (text) => {
    const exact = rooms.find((room) => sameLabel(room, text));
    if (exact) return { room: exact, isWhole: true, rest: "" };
    const found = kindIn(text);
    const words = spaced(text);
    const spelt = known.find(({ name }) => name.trim() && words.includes(name));
    if (spelt && spelt.name.trim().length >= (found?.words.length ?? 0)) {
      const rest = words.replace(spelt.name, " ").trim();
      const isFirst = !found || words.indexOf(spelt.name) < words.indexOf(` ${found.words} `) + 1;
      if (isFirst) return { room: spelt.room, isWhole: !rest, rest };
    }
    if (!found) return null;
    // "Master bedroom (MBR)" says it twice.
    const again = kindIn(found.rest);
    const rest = again?.kind === found.kind ? again.rest : found.rest;
    return { room: roomOf(found), isWhole: !rest, rest };
  };
};
