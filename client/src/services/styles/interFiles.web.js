// The typeface's Latin letters alone, at a sixth of the download. The system's type draws the rest.

export { default as Inter_400Regular } from "@fontsource/inter/files/inter-latin-400-normal.woff2";
export { default as Inter_500Medium } from "@fontsource/inter/files/inter-latin-500-normal.woff2";
export { default as Inter_600SemiBold } from "@fontsource/inter/files/inter-latin-600-normal.woff2";
export { default as Inter_700Bold } from "@fontsource/inter/files/inter-latin-700-normal.woff2";

export const FALLBACK = ", system-ui, sans-serif";
