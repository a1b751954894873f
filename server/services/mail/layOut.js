// Lays a letter out as plain text and as simple HTML. It adds no words of its own, and users' text
// stays text.

const escapeHtml = require("escape-html");

const STYLES = {
  page: "margin:0;padding:16px;background:#f1f5f9",
  card:
    "max-width:520px;margin:0 auto;padding:24px;border-radius:16px;background:#ffffff;" +
    "color:#0f172a;font:16px/1.5 Inter,Helvetica,Arial,sans-serif",
  heading: "margin:0 0 16px;font-size:20px",
  button:
    "display:inline-block;padding:12px 20px;border-radius:12px;background:#0f766e;" +
    "color:#ffffff;font-weight:600;text-decoration:none",
  quiet: "color:#475569;font-size:14px",
  address: "color:#475569;font-size:12px;word-break:break-all",
};

const isParagraph = (part) => typeof part === "string";

const asText = (part) => (isParagraph(part) ? part : `${part.label}:\n${part.link}`);

function asHtml(part) {
  if (isParagraph(part)) return `<p>${escapeHtml(part)}</p>`;
  const link = escapeHtml(part.link);
  const style = STYLES[part.look ?? "button"];
  const anchor = `<p><a href="${link}" style="${style}">${escapeHtml(part.label)}</a></p>`;
  return part.look ? anchor : `${anchor}\n<p style="${STYLES.address}">${link}</p>`;
}

/**
 * @param {object} letter
 * @param {(string | { label: string, link: string, look?: "button" | "quiet" })[]} letter.parts
 *   Paragraphs and links. A link with no `look` is a button over its address in full.
 * @param {string} letter.language A tag such as "en".
 */
module.exports = function layOut({ subject, parts, language }) {
  const html = `<!doctype html>
<html lang="${escapeHtml(language)}">
<head><meta name="viewport" content="width=device-width"></head>
<body style="${STYLES.page}"><div style="${STYLES.card}">
<h1 style="${STYLES.heading}">${escapeHtml(subject)}</h1>
${parts.map(asHtml).join("\n")}
</div></body></html>`;
  return { subject, text: parts.map(asText).join("\n\n"), html };
};
