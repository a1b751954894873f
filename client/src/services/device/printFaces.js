// The weights of the app's typeface that printed documents use, and how a page is given them.

import { Inter_400Regular, Inter_600SemiBold } from "../styles/interFiles";

export const PRINT_FACES = { 400: Inter_400Regular, 600: Inter_600SemiBold };

export const fontFace = (weight, url) =>
  `@font-face { font-family: Inter; font-weight: ${weight}; src: url("${url}"); }`;

export const withFaces = (html, faces) =>
  html.replace("</head>", () => `<style>${faces.join("")}</style></head>`);
