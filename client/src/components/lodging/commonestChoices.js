// The items that the next defect in a room is likeliest to be.

import { choicesIn } from "../../utils/catalogueChoices";

const OFFERED = 4;
/** A defect in this room counts for as much as this many of the same item in other rooms. */
const IN_THIS_ROOM = 3;

/**
 * By how often the unit's defects name each. Until they name enough, the first item of each category
 * fills the list, since a catalogue puts the usual fault first.
 */
export default function commonestChoices(catalogue, room, defects) {
  const choices = choicesIn(catalogue, room);
  // So few are no shorter a way than their categories.
  if (choices.length <= OFFERED) return [];
  const counts = new Map();
  const keyOf = ({ category, item }) => `${category}\n${item}`;
  for (const defect of defects) {
    const weight = defect.room === room ? IN_THIS_ROOM : 1;
    counts.set(keyOf(defect), (counts.get(keyOf(defect)) ?? 0) + weight);
  }
  const scoreOf = (choice, at) =>
    counts.get(keyOf(choice)) ?? (choices[at - 1]?.category === choice.category ? 0 : 0.5);
  return choices
    .map((choice, at) => ({ choice, score: scoreOf(choice, at) }))
    .sort((a, b) => b.score - a.score)
    .slice(0, OFFERED)
    .map(({ choice }) => choice);
}
