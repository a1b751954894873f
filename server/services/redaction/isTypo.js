// Whether a word on no list is a slip for a known one. Short names are one letter away from short
// words ("Dora", "door"), so the shorter the word, the fewer slips it is allowed.

const { isCommon, isRepairWord, isWord } = require("./vocabulary");

const LETTERS = [..."abcdefghijklmnopqrstuvwxyz"];
const MISTAKEN = ["qwertyuiop", "asdfghjkl", "zxcvbnm", "aeiaoeuay", "scksz"].join(" ");
const JOINED_ON = ["up", "off", "out", "on", "in", "un", "re", "mis", "non", "not", "the", "touch"];

const areConfused = (one, other) =>
  MISTAKEN.includes(one + other) || MISTAKEN.includes(other + one);

/** What was meant, if one letter after the first was dropped, swapped, doubled, added or mistaken. */
function* corrections(word) {
  for (let at = 1; at <= word.length; at += 1) {
    const [head, letter, tail] = [word.slice(0, at), word.charAt(at), word.slice(at + 1)];
    for (const other of LETTERS) yield head + other + letter + tail;
    yield head + tail.charAt(0) + letter + tail.slice(1);
    if (word.length > 5 || letter === head.at(-1)) yield head + tail;
    if (word.length < 5 || !letter) continue;
    for (const other of LETTERS) if (areConfused(letter, other)) yield head + other + tail;
  }
}

const isPart = (part) => JOINED_ON.includes(part) || (part.length > 2 && isRepairWord(part));

/** "doorframe", "touchup". */
const isRunTogether = (word) =>
  word.length > 6 && [...word].some((_, at) => isPart(word.slice(0, at)) && isPart(word.slice(at)));

module.exports = function isTypo(word) {
  // Few English words end in these vowels, and a great many names do.
  if (!/^[a-z]{3,20}$/.test(word) || /[aiou]$/.test(word)) return false;
  // Short forms drop their vowels ("shwr"), and names do not.
  if (/^[^aeiouy]{3,6}$/.test(word) || isRunTogether(word)) return true;
  const isMeant = word.length > 7 ? isWord : word.length > 3 ? isCommon : isRepairWord;
  for (const meant of corrections(word)) if (isMeant(meant)) return true;
  return false;
};
