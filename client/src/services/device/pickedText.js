// Reads a file that the document picker has copied to the phone's cache.

import { File } from "expo-file-system";

export const readPickedText = ({ uri }) => new File(uri).text();
