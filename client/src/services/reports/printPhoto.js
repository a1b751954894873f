// Draws a photo in a printed document. Every document draws its photos here.

import { markup } from "./markup";
import { printMarks } from "./printMarks";

/** The photo's `src` is a data URL. Its `.photo` box is exactly the picture's size. */
export const printPhoto = (photo, label) =>
  markup`<figure class="photo"><img alt="${label}" src="${photo.src}" />${printMarks(photo.marks)}</figure>`;
