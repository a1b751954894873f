// Turns a page of HTML into a PDF and opens the share sheet with it.

import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareFile } from "./share";

export const PRINT_LABEL = "Share PDF";

// A4, in points. Only iOS reads `margins`; Android takes them from the page's own @page rule.
const MARGIN = 40;
const PAPER = {
  width: 595,
  height: 842,
  margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
};

export async function printPdf({ html, filename }) {
  const { uri } = await printToFileAsync({ html, ...PAPER });
  // The printer gives its file a random name, which is what the recipient would see.
  const named = new File(Paths.cache, filename);
  await new File(uri).move(named, { overwrite: true });
  await shareFile(named.uri, "application/pdf");
}
