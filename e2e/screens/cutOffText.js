// Finds text that a reader cannot get at. This function runs in the page.

/**
 * Text is cut off when it leaves the window sideways, or a box that hides its overflow. Text in a
 * strip that scrolls sideways is not, nor is a preview: a note shortened on purpose, in full a tap away.
 */
module.exports = function cutOffText() {
  const SLACK = 2;
  const scrolls = (overflow) => ["auto", "scroll"].includes(overflow);

  function faultOf(element, text) {
    const range = document.createRange();
    range.selectNodeContents(text);
    const lines = [...range.getClientRects()];
    let [across, down] = [true, true];
    for (let box = element; box; box = box.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(box);
      const { left, right, top, bottom } = box.getBoundingClientRect();
      across &&= !scrolls(overflowX);
      down &&= !scrolls(overflowY);
      const wider = lines.some((line) => line.left < left - SLACK || line.right > right + SLACK);
      const taller = lines.some(({ y, height }) => {
        // A line's box is taller than its letters.
        return y + height * 0.2 < top || y + height * 0.8 > bottom;
      });
      if (across && wider && box === document.documentElement) return "leaves the window";
      if (across && wider && overflowX !== "visible") return "is cut off at the side";
      if (down && taller && overflowY !== "visible") return "is cut off at the top or foot";
    }
    return null;
  }

  const faults = new Set();
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const text = texts.currentNode;
    const element = text.parentElement;
    const shows = element.checkVisibility({ visibilityProperty: true, opacityProperty: true });
    const isWorded = /[\p{L}\d]/u.test(text.data);
    if (!shows || !isWorded || element.closest("[data-testid=preview]")) continue;
    const fault = faultOf(element, text);
    if (fault) faults.add(`"${text.data}" ${fault}`);
  }
  return [...faults];
};
