// The app's typeface as CSS for a printed page, from the files that the browser has already.

import { Asset } from "expo-asset";
import { PRINT_FACES, fontFace } from "./printFaces";

export default async function printFonts() {
  return Object.entries(PRINT_FACES).map(([weight, module]) =>
    fontFace(weight, Asset.fromModule(module).uri),
  );
}
