const fc = require("fast-check");
const { bareEnglishIn, findBareEnglish } = require("../../scripts/languages/bareEnglish");
const { findSentences } = require("../../scripts/languages/sentences");
const { TRANSLATED, problemsOf } = require("../../scripts/languages/tables");
const { inLanguage } = require("../../server/language");
const { addMonths, dayOf, formatAge, formatDay, formatInstant, parseDay } = require("../dates");
const { inEnglish, plural, t, term } = require("../language");
const { searchRows } = require("../search");
const { daysRemainingLabel } = require("../targets");
const { translatorOf } = require("../translator");

const AT = "2027-01-20T09:05:00+08:00";
const inEach = (work) => TRANSLATED.map((language) => inLanguage(language, work));

test("every sentence is in every language, with its plural forms and placeholders", () => {
  const sentences = findSentences();
  expect(sentences.size).toBeGreaterThan(400);
  expect(problemsOf(sentences)).toEqual([]);
});

test("a missing sentence, and a missing singular, are found", () => {
  const problems = problemsOf(
    new Map([
      ["Never said", { key: "Never said", side: "app" }],
      ["Due today", { key: "Due today", one: "Due today", side: "app" }],
    ]),
  ).filter(({ kind }) => kind === "missing");
  expect(problems.map(({ language, key }) => `${language} ${key}`).sort()).toEqual([
    "bn Never said",
    "ms Never said",
    "ta Due today_one",
    "ta Never said",
    "zh Never said",
  ]);
});

test("no English skips the translator, unless scripts/languages/leftInEnglish.json lists it", () => {
  expect(findBareEnglish()).toEqual([]);
});

test("bare English is found in text, labels, sentences and counts", () => {
  const source = `
    const HINTS = { owner: "Tap a word.", staff: "Only staff read this." };
    const View = ({ n }) => (
      <Card title={n ? "Open" : t("Closed")} icon="arrow-left" onPress={() => go("Home")}>
        Hello {countOf(n, "day")} {\`\${n} left\`}
      </Card>
    );`;
  expect(bareEnglishIn(source)).toEqual(["Tap a word.", "Open", "Hello", "countOf day", "… left"]);
});

test("what a user typed stays as it was typed", () => {
  const typed = fc.oneof(
    fc.string(),
    fc.constantFrom("{text}", "$& $1", "$t(Done)", "<b>", "a::b"),
  );
  fc.assert(
    fc.property(typed, typed, (line, text) => {
      const write = () => t("Line {line}: {text}", { line, text });
      expect(write()).toBe(`Line ${line}: ${text}`);
      expect(inLanguage("ms", write)).toBe(`Baris ${line}: ${text}`);
    }),
    { seed: 1 },
  );
  expect(inEach(() => [term("Done"), term("constructor")])).toEqual(
    Array(4).fill(["Done", "constructor"]),
  );
});

test("a plural takes its language's form", () => {
  expect(plural(1200, "{count} day left", "{count} days left")).toBe("1,200 days left");
  expect(inEach(() => [1, 2].map(daysRemainingLabel))).toEqual([
    ["还剩 1 天", "还剩 2 天"],
    ["1 hari lagi", "2 hari lagi"],
    ["1 நாள் உள்ளது", "2 நாட்கள் உள்ளன"],
    ["1 দিন বাকি", "2 দিন বাকি"],
  ]);
});

test("plurals work without Intl.PluralRules, which Hermes lacks", () => {
  const { PluralRules } = Intl;
  delete Intl.PluralRules;
  try {
    const { translate } = translatorOf("ta", require("../languages/ta.json"));
    expect([1, 2].map((count) => translate("{count} days left", count))).toEqual([
      "{count} நாள் உள்ளது",
      "{count} நாட்கள் உள்ளன",
    ]);
  } finally {
    Intl.PluralRules = PluralRules;
  }
});

test("dates are in each language's words and order, with Western digits", () => {
  expect(inEach(() => formatInstant(AT, "Asia/Singapore"))).toEqual([
    "2027年1月20日 周三，上午9:05",
    "Rab, 20 Jan 2027, 9:05 pagi",
    "புதன், 20 ஜன. 2027, காலை 9:05",
    "বুধ, 20 জানু 2027, সকাল 9:05",
  ]);
  const ages = () => [0, 60_000, 300_000].map((ms) => formatAge(Date.now() - ms));
  expect(inLanguage("zh", ages)).toEqual(["几秒前", "1 分钟前", "5 分钟前"]);
  expect(ages()).toEqual(["a few seconds ago", "a minute ago", "5 minutes ago"]);
});

test("no language reaches a date that is stored or parsed, or a record", () => {
  const read = () => [
    formatDay("2027-08-20") && dayOf(AT, "Asia/Singapore"),
    addMonths("2027-01-31", 1),
    parseDay("3 Aug 2027", ["D MMM YYYY"]),
    inEnglish(() => formatDay("2027-08-20")),
  ];
  expect(inEach(read)).toEqual(
    Array(4).fill(["2027-01-20", "2027-02-28", "2027-08-03", "20 Aug 2027"]),
  );
});

test.each([
  ["zh", "空鼓", [1]],
  ["zh", "厨房瓷砖", [1]],
  ["zh", "冰箱后面", [2]],
  ["zh", "hollow", [1]],
  ["bn", "রান্নাঘর", [1, 2]],
  ["ms", "dapur soket", [2]],
  ["ta", "பால்கனி", [3]],
  ["en", "dapur", []],
])("in %s, a search for %s finds %j", (language, typed, numbers) => {
  const rows = [
    { caseNumber: 1, room: "Kitchen", item: "Hollow tile" },
    { caseNumber: 2, room: "Kitchen", item: "Dead socket", locationNote: "在冰箱后面" },
    { caseNumber: 3, room: "Balcony", item: "Railing loose" },
  ];
  const found = inLanguage(language, () => searchRows(rows, typed));
  expect(found.map(({ caseNumber }) => caseNumber)).toEqual(numbers);
});
