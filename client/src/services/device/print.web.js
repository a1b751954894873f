// Opens the browser's print dialog on a page of HTML. expo-print would print the app's own screen.

import { msg } from "handover-rules/language";
import { withFaces } from "./printFaces";
import printFonts from "./printFonts";

export const PRINT_LABEL = msg("Print or save as PDF");

// It stays until the next is printed: Android Chrome says "afterprint" before it has read the page.
let frame;

/** The browser names a saved PDF after the page's title. */
export async function printPdf({ html }) {
  const srcdoc = withFaces(html, await printFonts());
  frame?.remove();
  frame = Object.assign(document.createElement("iframe"), { srcdoc, tabIndex: -1 });
  frame.setAttribute("sandbox", "allow-same-origin allow-modals");
  frame.setAttribute("aria-hidden", "true");
  // As wide as the paper: with no width, every letter would first be laid out on a line of its own.
  frame.style.cssText = "position: fixed; right: 100%; width: 210mm; height: 0; border: 0";
  await new Promise((resolve) => {
    frame.addEventListener("load", resolve);
    document.body.append(frame);
  });
  await Promise.allSettled([...frame.contentDocument.fonts].map((face) => face.load()));
  frame.contentWindow.print();
}
