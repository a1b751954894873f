// The app's typeface as CSS for a printed page. A phone's printer reads only what the page holds.

import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import { PRINT_FACES, fontFace } from "./printFaces";

async function inlined([weight, module]) {
  const { localUri } = await Asset.fromModule(module).downloadAsync();
  return fontFace(weight, `data:font/ttf;base64,${await new File(localUri).base64()}`);
}

/** If the files cannot be read, the page prints in the system's typeface. */
export default function printFonts() {
  return Promise.all(Object.entries(PRINT_FACES).map(inlined)).catch(() => []);
}
