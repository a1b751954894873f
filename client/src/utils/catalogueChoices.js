// What can be chosen from a catalogue. A choice is `{ catalogueItemId, room, category, item }`,
// the fields that a defect keeps, and "Something else" is the choice with no id.

import { SOMETHING_ELSE } from "handover-rules/defectTerms";
import { noteProblem } from "handover-rules/inputs";
import { matching } from "./matching";

const distinct = (values) => [...new Set(values)];

const asChoice = ({ id, room, category, item }) => ({ catalogueItemId: id, room, category, item });

export const choiceOf = ({ catalogueItemId = null, room, category, item }) => ({
  catalogueItemId,
  room,
  category,
  item,
});

export const somethingElseIn = (room) =>
  choiceOf({ room, category: SOMETHING_ELSE, item: SOMETHING_ELSE });

export const isSameChoice = (a, b) =>
  a.room === b.room && a.category === b.category && a.item === b.item;

export const roomsOf = (catalogue) => distinct(catalogue.map((entry) => entry.room));

/** The choices in a room, or in the whole catalogue without one. */
export const choicesIn = (catalogue, room) =>
  catalogue.filter((entry) => !room || entry.room === room).map(asChoice);

export const categoriesOf = (choices) => distinct(choices.map((choice) => choice.category));

/** Every word typed must be somewhere in the room, the category or the item. */
export const searchChoices = (choices, search) =>
  matching(choices, search, ({ room, category, item }) => `${room} ${category} ${item}`);

/** How the server is told of a choice. */
export const choiceFields = ({ catalogueItemId, room }) =>
  catalogueItemId ? { catalogueItemId } : { room };

/** Without a catalogue item, the note is all that says what is wrong. */
export const locationNoteProblem = ({ locationNote, catalogueItemId }) =>
  noteProblem(locationNote, { required: !catalogueItemId });

export const openDefectsLike = (defects, choice) =>
  choice.catalogueItemId
    ? defects.filter((defect) => defect.status !== "closed" && isSameChoice(defect, choice))
    : [];
