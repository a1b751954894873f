// Turns a page of HTML into a PDF and opens the share sheet with it.

import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { msg, t } from "handover-rules/language";
import { withFaces } from "./printFaces";
import giveUpAfter from "./giveUpAfter";
import printFonts from "./printFonts";
import { shareFile } from "./share";

export const PRINT_LABEL = msg("Share PDF");

// A4, in points. Only iOS reads `margins`; Android takes them from the page's own @page rule.
const MARGIN = 40;
const PAPER = {
  width: 595,
  height: 842,
  margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
};

const PATIENCE_MS = 120_000;
const STUCK = msg("The PDF could not be made on this phone. Try again, or use the website.");

export async function printPdf({ html, filename }) {
  // The printer's own file has a random name, and in Expo Go on Android the app may not open it.
  const { base64 } = await giveUpAfter(
    PATIENCE_MS,
    t(STUCK),
    printToFileAsync({ html: withFaces(html, await printFonts()), ...PAPER, base64: true }),
  );
  const named = new File(Paths.cache, filename);
  named.write(base64, { encoding: "base64" });
  await shareFile(named.uri, "application/pdf");
}
