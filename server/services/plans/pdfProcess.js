// The process that draws one page of a PDF. It answers `{ picture }`, or else why it cannot.

const { PDFiumLibrary } = require("@hyzyla/pdfium");
const sharp = require("sharp");
const { LIMITS } = require("../../../rules/limits");

async function draw({ bytes, page }) {
  const document = await (await PDFiumLibrary.init()).loadDocument(bytes);
  const pages = document.getPageCount();
  if (page > pages) return { pages };
  const sheet = document.getPage(page - 1);
  const { originalWidth, originalHeight } = sheet.getOriginalSize();
  const scale = LIMITS.planEdge / Math.max(originalWidth, originalHeight);
  const { data, width, height } = await sheet.render({
    scale: 1,
    width: Math.max(1, Math.round(originalWidth * scale)),
    height: Math.max(1, Math.round(originalHeight * scale)),
    render: "bitmap",
  });
  const drawn = sharp(data, { raw: { width, height, channels: 4 } });
  return { picture: await drawn.png({ compressionLevel: 1 }).toBuffer() };
}

process.on("message", async (request) =>
  process.send(await draw(request).catch(({ message }) => ({ locked: /password/i.test(message) }))),
);
