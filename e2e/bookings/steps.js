// Steps that the booking, inspection and report tests share.

const { formatDay } = require("../../rules/dates");
const { button, shown } = require("../support/browser");

const NINE_TO_TEN = /^9:00 am to 10:00 am/;

/** A day's cell in the open calendar, after turning forward to its month. */
async function calendarDay(page, date) {
  const title = shown(page, /^[A-Z][a-z]+ \d{4}$/);
  while ((await title.textContent()) !== formatDay(date, "MMMM YYYY")) {
    await button(page, "Next month").click();
  }
  return button(page, new RegExp(`^${formatDay(date, "dddd D MMMM YYYY")}`));
}

async function chooseSlot(page, { date }) {
  await (await calendarDay(page, date)).click();
  await page.getByRole("radio", { name: NINE_TO_TEN }).click();
}

const markGroup = (page, { caseNumber }) =>
  page.getByRole("radiogroup", { name: `Case ${caseNumber}`, exact: true });

const mark = (page, defect, name) => markGroup(page, defect).getByRole("radio", { name }).click();

const signaturePad = (page) => page.getByRole("img", { name: "Signature pad" });

async function drawSignature(page) {
  await signaturePad(page).scrollIntoViewIfNeeded();
  const { x, y } = await signaturePad(page).boundingBox();
  await page.mouse.move(x + 30, y + 100);
  await page.mouse.down();
  for (let step = 1; step <= 20; step++) {
    await page.mouse.move(x + 30 + step * 11, y + 90 + 40 * Math.sin(step));
  }
  await page.mouse.up();
}

async function signAs(page, name) {
  await button(page, "Continue to signature").click();
  await page.getByLabel("Owner's name").fill(name);
  await drawSignature(page);
}

/** Presses the report's button, and waits until the browser is asked to print. */
async function printReport(page, { timeout } = {}) {
  await page.evaluate(() => {
    function catchPrint({ target }) {
      if (!target.contentWindow) return;
      target.contentWindow.print = () => (window.printed = target.srcdoc);
    }
    document.addEventListener("load", catchPrint, true);
  });
  await button(page, "Print or save as PDF").click();
  await page.waitForFunction(() => window.printed !== undefined, null, { timeout });
}

/** The printed report, open in a page of its own. */
async function openReport(page, options) {
  await printReport(page, options);
  const html = await page.evaluate(() => window.printed);
  const report = await page.context().newPage();
  await report.setContent(html);
  return report;
}

module.exports = {
  calendarDay,
  chooseSlot,
  markGroup,
  mark,
  signaturePad,
  drawSignature,
  signAs,
  printReport,
  openReport,
};
