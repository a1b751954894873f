const { STARTER_CATALOGUE } = require("../../../config/starterCatalogue");
const Masker = require("../../../services/redaction/Masker");
const siteOf = require("../../../services/redaction/siteOf");
const kinds = require("./fixtures/kinds");
const { cases } = require("./fixtures/redaction.json");

const squash = (text) => text.toLowerCase().replace(/\s/g, "");

describe("the reference cases", () => {
  test.each(cases)("$text", ({ owner, text, hide, keep }) => {
    const masked = new Masker([owner]).mask(text);
    for (const secret of hide) expect(squash(masked)).not.toContain(squash(secret));
    for (const words of keep) expect(masked).toContain(words);
  });
});

describe.each(Object.entries(kinds))("%s", (_kind, notes) => {
  const rows = notes.map((note) => (Array.isArray(note) ? note : ["Tan Wei Ming", note]));
  test.each(rows)("%s: %s", (owner, note) => {
    const masked = new Masker([owner]).mask(note.replace(/[«»]/g, ""));
    expect(masked).toBe(note.replace(/«[^»]*»/g, "[hidden]"));
  });
});

test("every owner's name is hidden, past and present", () => {
  const masker = new Masker(["Tan Wei Ming", "Priya Nair"]);
  expect(masker.mask("Priya bought it from Wei Ming")).toBe("[hidden] bought it from [hidden]");
});

test("the names of two owners do not combine into one", () => {
  expect(new Masker(["Amy Low", "Bob Wall"]).mask("Low wall is cracked")).toBe(
    "Low wall is cracked",
  );
});

test("common property has no owner, and still loses its numbers", () => {
  expect(new Masker([]).mask("Lift 2, call 91234567")).toBe("Lift 2, call [hidden]");
});

test.each([
  ["Hidayah", "father Hj Abdul will open", "father [hidden] will open"],
  ["黄秀玲", "有污渍，黄太下午在家", "有污渍，[hidden]下午在家"],
  ["黄秀玲", "墙壁发黄太难看", "墙壁发黄太难看"],
  ["சுப்பிரமணியம்", "சுப்பிரமணியத்திடம் கேளுங்கள்", "[hidden] கேளுங்கள்"],
  ["Tan", "Parts on PO 4500123456", "Parts on PO [hidden]"],
  ["Tan", "My mother will open the door", "My mother will open the door"],
  ["Damon So", "So at home. Floor is so dirty", "[hidden] at home. Floor is so dirty"],
  ["Josie He", "He found this", "[hidden] found this"],
  ["Turner Tan", "TAN CUT A FINGER", "[hidden] CUT A FINGER"],
  ["乐果", "果说效果不好", "[hidden]说效果不好"],
  ["Tan", "Leak 65 950 45 620", "Leak [hidden]"],
  ["Lim Ah Kow @ John", "John is in", "[hidden] is in"],
])("for %s, %s", (owner, note, masked) => {
  expect(new Masker([owner]).mask(note)).toBe(masked);
});

test("no text gives no text", () => {
  expect(new Masker(["Tan"]).mask(null)).toBeNull();
  expect(new Masker(["Tan"]).mask("")).toBe("");
});

test.each(["(.*)+[", "\\", "陈(.*", "- -", "A"])("the name %s is not read as a pattern", (name) => {
  expect(new Masker([name]).mask("A crack in a wall")).toBe("A crack in a wall");
});

test("the starter catalogue survives owners who are named after its words", () => {
  const labels = new Set(STARTER_CATALOGUE.flatMap((row) => [row.room, row.category, row.item]));
  const words = new Set([...labels].flatMap((label) => label.match(/[a-z]{2,}/gi)));
  const changed = [...words].flatMap((word) => {
    const masker = new Masker([`Zubin ${word}`], siteOf(STARTER_CATALOGUE));
    return [...labels]
      .filter((label) => label.includes(word) && masker.mask(label) !== label)
      .map(() => word);
  });
  expect([...new Set(changed)]).toEqual([]);
});
