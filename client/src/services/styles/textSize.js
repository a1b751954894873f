// The size of text that the user asked for. A phone scales text by itself.

import { useWindowDimensions } from "react-native";

export const scalable = (type) => type;

/** 1 at the usual size. */
export const useFontScale = () => useWindowDimensions().fontScale;
