// A lodged defect's room and item, as two fields.

import { t, term } from "handover-rules/language";
import useUnitCatalogue from "../../hooks/useUnitCatalogue";
import { choiceOf, choicesIn, roomsOf, somethingElseIn } from "../../utils/catalogueChoices";
import { ErrorNotice, Select } from "../shared";

const keyOf = ({ category, item }) => `${category}\n${item}`;

export default function ItemFields({ form, error, onChange }) {
  const query = useUnitCatalogue(form.developmentId, form.unitId);
  const catalogue = query.data ?? [];
  const offeredIn = (room) => [...choicesIn(catalogue, room), somethingElseIn(room)];
  const sameIn = (choices) => choices.find((choice) => keyOf(choice) === keyOf(form));

  // A defect keeps the wording it was lodged with, which the catalogue may no longer offer.
  const offered = offeredIn(form.room);
  const choices = form.item && !sameIn(offered) ? [choiceOf(form), ...offered] : offered;
  const rooms = roomsOf([...catalogue, form]).filter(Boolean);

  function moveTo(room) {
    if (room === form.room) return;
    onChange(sameIn(offeredIn(room)) ?? choiceOf({ room, category: null, item: null }));
  }

  return (
    <>
      {!query.data && <ErrorNotice error={query.error} onRetry={query.refetch} />}
      <Select
        label={t("Room")}
        value={form.room}
        options={rooms.map((room) => ({ value: room, label: term(room) }))}
        onChange={moveTo}
      />
      <Select
        label={t("Item")}
        value={keyOf(form)}
        error={error}
        options={choices.map((choice) => ({
          value: keyOf(choice),
          label: choice.catalogueItemId
            ? `${term(choice.category)}: ${term(choice.item)}`
            : term(choice.item),
        }))}
        onChange={(key) => onChange(choices.find((choice) => keyOf(choice) === key))}
      />
    </>
  );
}
