// Takes the manual's pictures from the web build, on a new demo. Build the web app first.

const path = require("node:path");
const { chromium, expect } = require("@playwright/test");
const sharp = require("sharp");
const { accountOf, visitsOf } = require("../e2e/screens/addresses");
const { DESK, PHONE, signIn } = require("../e2e/support/browser");
const findChromium = require("../e2e/support/findChromium");
const { startServer } = require("../e2e/support/server");
const { PASSWORD } = require("../e2e/support/site");

const FOLDER = path.join(__dirname, "../docs/images");
const GAP = 16;

/** Each picture's screens, by their names in the app's screen table, from left to right. */
const PICTURES = {
  owner: { role: "owner", viewport: PHONE, screens: ["Home", "Lodge", "ToConfirm"] },
  contractor: { role: "contractor", viewport: PHONE, screens: ["Jobs", "Job", "JobPlan"] },
  queue: { role: "staff", viewport: DESK, screens: ["Cases"] },
  triage: { role: "staff", viewport: DESK, screens: ["Triage"] },
  dashboard: { role: "staff", viewport: DESK, screens: ["Dashboard"] },
};

/** The changes feed is always open, so the network is never idle. Waits for a still screen instead. */
async function stillPictureOf(page) {
  await page.getByRole("heading").first().waitFor();
  await expect(page.getByLabel("Loading").filter({ visible: true })).toHaveCount(0, {
    timeout: 60_000,
  });
  let picture = await page.screenshot();
  for (let tries = 0; tries < 10; tries += 1) {
    const earlier = picture;
    await page.waitForTimeout(2000);
    picture = await page.screenshot();
    if (picture.equals(earlier)) break;
  }
  return picture;
}

function sideBySide(pictures, { width, height }) {
  const whole = { width: pictures.length * (width + GAP) + GAP, height: height + 2 * GAP };
  return sharp({ create: { ...whole, channels: 3, background: "#cbd5e1" } })
    .composite(pictures.map((input, at) => ({ input, left: GAP + at * (width + GAP), top: GAP })))
    .png({ palette: true });
}

async function take(browser, server, name, { role, viewport, screens }) {
  const page = await browser.newPage({ baseURL: server.url, viewport, locale: "en-SG" });
  await signIn(page, accountOf(role));
  const pictures = [];
  const visits = await visitsOf(server, role);
  for (const screen of screens) {
    await page.goto(visits.find((visit) => visit.name === screen).address);
    pictures.push(await stillPictureOf(page));
  }
  await sideBySide(pictures, viewport).toFile(path.join(FOLDER, `${name}.png`));
  await page.close();
}

async function main() {
  const server = await startServer({ DEMO_PASSWORD: PASSWORD }, ["demo"]);
  let browser;
  try {
    browser = await chromium.launch({ executablePath: findChromium() });
    for (const [name, picture] of Object.entries(PICTURES)) {
      await take(browser, server, name, picture);
    }
  } finally {
    await browser?.close();
    await server.stop();
  }
}

main();
