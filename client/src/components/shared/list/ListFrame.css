/* The navigator hides a covered screen with display: none. A virtualised list there would measure
   its rows as zero high, and draw and fetch them all, so its screen keeps its size as on a phone. */
[style*="display: none"]:has([data-virtual-list]) {
  display: flex !important;
  visibility: hidden;
}
