// A browser downloads files.

const DOWNLOAD_START_MS = 60_000;

export async function shareFile(href, mimeType, filename) {
  Object.assign(document.createElement("a"), { href, type: mimeType, download: filename }).click();
}

export async function shareText({ filename, text, mimeType = "text/csv" }) {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  await shareFile(href, mimeType, filename);
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}
