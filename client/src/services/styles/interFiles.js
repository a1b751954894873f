// The typeface's files, imported one by one so that only these ship.

export { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
export { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
export { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
export { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";

/** Follows a family's name. A phone takes one name, and finds other letters by itself. */
export const FALLBACK = "";
