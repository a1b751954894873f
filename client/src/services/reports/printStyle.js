// The one style of every printed document: the app's colours and type, on A4.

import { colors, tones } from "../styles/tokens";
import { markup } from "./markup";

/** Users' text as the inside of a CSS string. */
const cssText = (text) =>
  text.replace(/[^a-z\d]/giu, (character) => `\\${character.codePointAt(0).toString(16)} `);

const TONES = Object.entries(tones).map(
  ([name, { soft, solid, text }]) =>
    markup`.${name} { --soft: ${soft}; --solid: ${solid}; --ink: ${text}; }`,
);

/** `footer` names the document at the foot of each page, where the print engine can. */
export const printStyle = (footer) => markup`
  @page {
    size: A4; margin: 14mm 14mm 16mm;
    @bottom-left {
      content: "${cssText(footer)}";
      font: 7.5pt Inter, system-ui, sans-serif; color: ${colors.muted};
    }
    @bottom-right {
      content: "Page " counter(page) " of " counter(pages);
      font: 7.5pt Inter, system-ui, sans-serif; color: ${colors.muted};
    }
  }
  * { box-sizing: border-box; }
  body {
    margin: 0; font: 9pt/1.4 Inter, system-ui, sans-serif; color: ${colors.text};
    overflow-wrap: anywhere; -webkit-print-color-adjust: exact; print-color-adjust: exact;
    --soft: ${tones.neutral.soft}; --solid: ${tones.primary.solid}; --ink: ${tones.neutral.text};
  }
  ${TONES}
  h1, h2, h3, b, th { font-weight: 600; }
  h1 { margin: 0; font-size: 19pt; line-height: 1.2; }
  h2 { margin: 14pt 0 5pt; font-size: 12pt; color: ${colors.primary[700]}; break-after: avoid; }
  h3 { margin: 0; font-size: 10.5pt; break-after: avoid; }
  p { margin: 0 0 2pt; }
  small { display: block; font-size: 7.5pt; color: ${colors.muted}; }
  .muted { color: ${colors.muted}; }
  .late { color: ${tones.danger.text}; font-weight: 600; }
  .whole, tr, figure { break-inside: avoid; page-break-inside: avoid; }
  .between { display: flex; justify-content: space-between; align-items: baseline; gap: 10pt; }
  .columns { display: grid; grid-template-columns: 1fr 1fr; gap: 0 16pt; }
  .columns > * { min-width: 0; }

  header { margin-bottom: 10pt; padding-bottom: 8pt; border-bottom: 2pt solid ${colors.header}; }
  header b { font-size: 11pt; }
  .brand { font-weight: 600; color: ${colors.primary[700]}; white-space: nowrap; }

  .tiles { display: flex; gap: 6pt; margin: 8pt 0; break-inside: avoid; }
  .tile {
    flex: 1; padding: 5pt 8pt 6pt; border: 0.75pt solid ${colors.border};
    border-top: 2.5pt solid var(--solid); border-radius: 6pt; color: ${colors.muted};
  }
  .tile b { display: block; font-size: 16pt; line-height: 1.2; color: ${colors.text}; }
  .chip {
    display: inline-block; padding: 1pt 6pt; border-radius: 9pt; white-space: nowrap;
    font-size: 7.5pt; font-weight: 600; background: var(--soft); color: var(--ink);
  }
  .quote { margin: 2pt 0; padding-left: 6pt; border-left: 2pt solid ${colors.slate[300]}; }
  .typed { white-space: pre-line; }

  table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
  thead { break-after: avoid; }
  th, td { padding: 3pt 5pt; text-align: left; vertical-align: top; }
  th { font-size: 7.5pt; color: ${colors.muted}; background: ${colors.page}; }
  td { border-bottom: 0.75pt solid ${colors.border}; }
  .number { text-align: right; }
  .short { white-space: nowrap; }

  figure { margin: 0; }
  .photo { position: relative; width: fit-content; }
  .photo img { display: block; max-width: 100%; max-height: 32mm; border-radius: 3pt; }
  .photos { display: flex; flex-wrap: wrap; gap: 4pt; margin: 3pt 0 2pt; }
`;
