// Reads a file that was chosen in the document picker.

import { File } from "expo-file-system";

export const readPickedText = ({ uri }) => new File(uri).text();
