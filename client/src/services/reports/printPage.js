// The frame of every printed document: one self-contained HTML page, for the phone's printer and
// the browser's.

import { formatInstant } from "handover-rules/dates";
import { markup } from "./markup";
import { printStyle } from "./printStyle";

/** A row of figures, each `{ label, value, tone? }`. */
export const printTiles = (tiles) =>
  markup`<div class="tiles">${tiles.map(
    ({ label, value, tone }) =>
      markup`<div class="tile ${tone}"><b>${value.toLocaleString("en-SG")}</b> ${label}</div>`,
  )}</div>`;

/** `body`, and any `style` that only this document needs, are made with `markup`. */
export const printPage = ({ title, subject, developmentName, madeAt, timezone, body, style }) =>
  markup`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width" />
        <title>${title}, ${subject}</title>
        <style>${printStyle(`${title} · ${developmentName}, ${subject}`)}${style}</style>
      </head>
      <body>
        <header>
          <div class="between"><h1>${title}</h1><span class="brand">Handover</span></div>
          <div class="between">
            <b>${developmentName}, ${subject}</b>
            <span class="muted">Made on ${formatInstant(madeAt, timezone)}</span>
          </div>
        </header>
        ${body}
      </body>
    </html>`.text;
