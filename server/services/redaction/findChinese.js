// Decides which Chinese characters are known to be harmless. Chinese has no spaces or capitals, so a
// name shows as a surname, or as characters that make no word.

const { isChineseSurname, isHarmlessChinese, isInChineseNames } = require("./vocabulary");

const RUN = /\p{sc=Han}+/gu;
const TITLE =
  /^(?:先生|太太|小姐|女士|夫人|医生|老师|阿姨|叔叔|老板|经理|师傅|[太姐哥总生](?![多少大小高低深浅]))/;
const BEFORE_A_PERSON = /(?:^|找|联系|联络|通知|打给|问|姓|我是|我叫|[老小阿])$/;
/** These end a name: "is", "at", "and", "says". */
const NEVER_IN_A_NAME = /[的了是在有没不很也都还就和跟或把给说请要会我你他她这那下]/;
const LONGEST_NAME = 4;

const segmenter = new Intl.Segmenter("zh", { granularity: "word" });
const areHarmless = (text) => [...text].every(isHarmlessChinese);

/** `[start, end]` of each stretch of up to four characters that passes `test`. */
function stretches(run, test) {
  const found = [];
  for (let start = 0; start < run.length; start += 1) {
    for (let end = start + 1; end <= Math.min(run.length, start + LONGEST_NAME); end += 1) {
      if (test(run.slice(start, end), start, end)) found.push([start, end]);
    }
  }
  return found;
}

/** The segmenter's dictionary holds some names too. */
function isDictionaryWord(letters) {
  if (letters.length < 2 || letters.every(isInChineseNames)) return false;
  return !isChineseSurname(letters[0]) || letters.some(isHarmlessChinese);
}

function findInRun(run, { people, neighbours }) {
  const inRepairWord = new Array(run.length).fill(false);
  for (const span of stretches(run, (text) => text.length > 1 && isHarmlessChinese(text))) {
    inRepairWord.fill(true, ...span);
  }
  const inWord = [...inRepairWord];
  for (const { segment, index } of segmenter.segment(run)) {
    if (isDictionaryWord([...segment])) inWord.fill(true, index, index + segment.length);
  }
  const isKnown = (at) => at >= run.length || inWord[at] || isHarmlessChinese(run[at]);
  const isRepair = (start, end) => inRepairWord.slice(start, end).every(Boolean);
  const titleAt = (at) => TITLE.exec(run.slice(at, at + 3))?.[0].length ?? 0;
  const isAddressed = (at) => at > 0 && BEFORE_A_PERSON.test(run.slice(Math.max(0, at - 2), at));

  const own = stretches(run, (text, start, end) => {
    if (!people.chineseNames.has(text) && !people.chineseSurnames.has(text)) return false;
    if (text.length > 1) return text.length > 2 || !isRepair(start, end);
    const isGiven = people.chineseNames.has(text) && !inWord[start];
    const isPerson = isGiven || run === text || isAddressed(start) || titleAt(end) > 0;
    return !inRepairWord[start] && (isPerson || !isKnown(start));
  });

  const isNeighbour = (text) => neighbours.chineseNames.has(text) && !areHarmless(text);
  const doubtful = stretches(run, (text, start, end) =>
    text.length === 1 ? !isKnown(start) : isNeighbour(text) && !isRepair(start, end),
  );
  for (let start = 0; start < run.length; start += 1) {
    if (inWord[start] || (isKnown(start) && !isChineseSurname(run[start]))) continue;
    const mayBeInName = (at) =>
      at in inWord && !inRepairWord[at] && !NEVER_IN_A_NAME.test(run[at]) && !titleAt(at);
    if (isChineseSurname(run[start])) {
      let end = start + 1;
      while (end < start + 3 && mayBeInName(end)) end += 1;
      const isName = titleAt(end) > 0 || !areHarmless(run.slice(start, end));
      if (isName) doubtful.push([start, end + titleAt(end)]);
    } else {
      // Half of a given name may be a harmless character: 小明, 志平.
      const isHalf = (at) => mayBeInName(at) && !inWord[at] && !/[找问家]/.test(run[at]);
      for (const at of [start - 1, start + 1].filter(isHalf)) doubtful.push([at, at + 1]);
    }
  }
  return { own, doubtful };
}

/** @returns {{ own: number[][], doubtful: number[][] }} As findWords does. */
module.exports = function findChinese({ lower }, known) {
  const found = { own: [], doubtful: [] };
  for (const { 0: run, index } of lower.matchAll(RUN)) {
    for (const [kind, spans] of Object.entries(findInRun(run, known))) {
      found[kind].push(...spans.map(([start, end]) => [index + start, index + end]));
    }
  }
  return found;
};
