// An owner's screens, dialogs and wizard steps in Tamil, whose words are the longest. None may show
// English, and each must show all its text on a phone when the browser's font size is doubled.

const { t, term, plural } = require("../../rules/language");
const { inLanguage } = require("../../server/language");
const cutOffText = require("../screens/cutOffText");
const { test, expect, button, pickPhotos, shown } = require("../support/fixtures");
const { openSlots } = require("../support/slots");
const signInReading = require("./signInReading");

const LANGUAGE = "ta";
const NOTE = "ஜன்னல் அருகே";
// Names, an address, the site's own item, the stored words that can be hidden, and file types.
const AS_THEY_ARE =
  /Tan Mei Ling|Priya Nair|Ravi Kumar|Ace Tiling|Tembusu Rise|Rocking|tile|Kitchen|Floor|Blk|PDF|XLSX|CSV|jpg|\[hidden\]/g;

const say = (sentence) => inLanguage(LANGUAGE, () => t(sentence));
const starting = (words) => new RegExp(`^${words.replace(/[()?.]/g, "\\$&")}`);
const press = (scope, sentence) =>
  button(scope, starting(say(sentence)))
    .first()
    .click();
const choose = (page, english) =>
  button(page, starting(inLanguage(LANGUAGE, () => term(english))))
    .last()
    .click();

/** Runs in the page. The English beneath a catalogue's word is marked as such, and left out. */
function wordsOnScreen() {
  return [...document.body.querySelectorAll(":not(script, style, noscript)")]
    .filter((element) => element.checkVisibility() && !element.closest("[lang=en]"))
    .flatMap((element) => [
      ...[...element.childNodes].map((node) => (node instanceof Text ? node.data : "")),
      ...["aria-label", "alt"].map((name) => element.getAttribute(name) ?? ""),
    ]);
}

async function inspector(page, typed) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send("Page.setFontSizes", { fontSizes: { standard: 32 } });
  return async function inspect(name, landmark) {
    await expect(shown(page, say(landmark)).first(), name).toBeVisible();
    const words = (await page.evaluate(wordsOnScreen)).filter(
      (each) => !typed.some((name) => each.includes(name)),
    );
    const english = words.filter((each) => /[a-z]{2}/i.test(each.replace(AS_THEY_ARE, "")));
    expect.soft(english, name).toEqual([]);
    expect.soft(await page.evaluate(cutOffText), name).toEqual([]);
  };
}

async function ownerAt(pageOf, site, typed = []) {
  const page = await pageOf(null, { locale: LANGUAGE });
  await signInReading(LANGUAGE, page, site.owner);
  return { page, inspect: await inspector(page, typed) };
}

test("following a defect", async ({ pageOf, site }) => {
  const lodge = (status) => site.lodge({ status, locationNote: NOTE, severity: "medium" });
  const [lodged, done, refused] = [
    await lodge("lodged"),
    await lodge("done"),
    await lodge("lodged"),
  ];
  await site.move(site.staff, refused, "close", { reason: "notADefect", note: NOTE });
  const { page, inspect } = await ownerAt(pageOf, site);

  for (const [address, landmark, opener, inDialog] of [
    ["/home", "For your attention"],
    ["/defects", "To confirm"],
    ["/to-confirm", "Select all", "Reject", "What is still wrong?"],
    [`/cases/${done.id}`, "Timeline"],
    [`/cases/${lodged.id}`, "Timeline", "Withdraw", "Withdraw this defect?"],
    [`/cases/${refused.id}`, "Reason given by staff", "Dispute this", "Why should it be reopened?"],
    [`/cases/${lodged.id}/correct`, "Save correction"],
    [`/cases/${done.id}/contractor-view`, "Room and item", "Cover", "Save covers"],
    [`/unit-people/${site.unit.id}`, "Nobody listed"],
    [`/plan/${site.unit.id}`, "No floor plan for this unit"],
    [`/units/${site.unit.id}/history`, "Unit history"],
    ["/report", "Sign-off report"],
  ]) {
    await page.goto(address);
    await inspect(address, landmark);
    if (!opener) continue;
    await press(page, opener);
    await inspect(opener, inDialog);
  }
});

test("lodging one defect, and a checker's list", async ({ pageOf, site }) => {
  const { page, inspect } = await ownerAt(pageOf, site);
  await page.goto("/lodge");
  await inspect("room", "Which room?");
  await choose(page, "Kitchen");
  await inspect("category", "Which part of it?");
  await choose(page, "Floor");
  await inspect("item", "What is wrong?");
  await choose(page, "Hollow tile");
  await inspect("note", "Where exactly?");
  await press(page, "Next");
  await pickPhotos(page, 1, button(page, say("Choose photos")));
  await inspect("photos", "Add photos");
  await expect(page.locator("img").first()).toBeAttached();
  await press(page, "Review");
  await inspect("review", "Check and submit");
  await press(page, "Submit");
  await inspect("lodged", "Another room");

  await page.goto("/lodge/list");
  await inspect("list", "From a file");
  await page.getByLabel(say("Copied cells")).fill(`Sticker,Room,Description\n1,Kitchen,${NOTE}`);
  await press(page, "Read the rows");
  await inspect("preview", "Start again");
  const lodgeOne = () => plural(1, "Lodge {count} defect", "Lodge {count} defects");
  await button(page, inLanguage(LANGUAGE, lodgeOne)).click();
  await inspect("list lodged", "See the defects");
});

test("booking and cancelling", async ({ pageOf, site }) => {
  await openSlots(site);
  // A holiday keeps the name that staff gave it.
  const { holidays } = await site.staff.get("/holidays", { developmentId: site.developmentId });
  const { page, inspect } = await ownerAt(
    pageOf,
    site,
    holidays.map(({ name }) => name),
  );
  await page.goto("/appointments");
  await inspect("appointments", "Book key collection");
  await press(page, "Book key collection");
  await button(page, new RegExp(`, ${say("Open::day")}$`))
    .first()
    .click();
  await page.getByRole("radio").first().click();
  await inspect("times", "Choose a time");
  await press(page, "Confirm booking");
  await inspect("booked", "Cancel booking");
  await press(page, "Cancel booking");
  await inspect("cancelling", "Cancel this booking?");
});
