// A list as it will be lodged. Any row can be mended or left out first.

import { useMemo, useState } from "react";
import { plural, t } from "handover-rules/language";
import useUnitDefects from "../../../hooks/useUnitDefects";
import { Button, ErrorNotice, FilterPills, PagedList, Screen } from "../../shared";
import ListProgress from "./ListProgress";
import ListRowCard from "./ListRowCard";
import { flagged, VIEWS } from "./listRows";
import MendRowModal from "./MendRowModal";
import PreviewHeader from "./PreviewHeader";

export default function ListPreview({ unit, catalogue, list }) {
  const { defects } = useUnitDefects(unit.unitId);
  const [chosenView, setView] = useState("all");
  const [openedId, setOpened] = useState(null);
  const rows = useMemo(
    () => flagged(list.rows, unit.unitId, defects),
    [list.rows, unit.unitId, defects],
  );

  const views = Object.entries(VIEWS)
    .map(([value, { label, has }]) => ({ value, label: t(label), count: rows.filter(has).length }))
    .filter(({ count }) => count > 0);
  const countIn = (view) => views.find(({ value }) => value === view)?.count ?? 0;
  const view = countIn(chosenView) > 0 ? chosenView : "all";
  const count = rows.length - countIn("skipped");

  const opened = rows.find(({ id }) => id === openedId);
  const isStray = opened && !catalogue.some(({ room }) => room === opened.room);
  const isRoommate = (row) =>
    isStray && opened.room && row.room === opened.room && row.id !== openedId;

  const saveRow = (mended, movesAll) =>
    list.changeRows((row) => {
      if (row.id === mended.id) return mended;
      return movesAll && isRoommate(row) ? { ...row, room: mended.room, isSure: true } : row;
    });
  const skip = (id, skipped) =>
    list.changeRows((row) => (row.id === id ? { ...row, skipped } : row));

  const footer = (
    <>
      <ListProgress progress={list.progress} />
      <ErrorNotice error={list.error} />
      {countIn("problem") > 0 ? (
        <Button
          title={plural(countIn("problem"), "Fix {count} row first", "Fix {count} rows first")}
          disabled={list.busy}
          onPress={() => setOpened(rows.find(VIEWS.problem.has).id)}
        />
      ) : (
        <Button
          title={plural(count, "Lodge {count} defect", "Lodge {count} defects")}
          disabled={count === 0 || list.busy}
          onPress={list.lodge}
        />
      )}
    </>
  );

  return (
    <Screen scroll={false} footer={footer}>
      <PagedList
        items={rows.filter(VIEWS[view].has)}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) => (
          <ListRowCard row={item} disabled={list.busy} onOpen={setOpened} onSkip={skip} />
        )}
        header={
          <>
            <PreviewHeader unit={unit} list={list} rows={rows} />
            {views.length > 1 && (
              <FilterPills
                label={t("Rows to show")}
                options={views}
                value={view}
                onChange={setView}
              />
            )}
          </>
        }
      />
      {opened && (
        <MendRowModal
          unit={unit}
          row={opened}
          roommates={rows.filter(isRoommate).length}
          onSave={saveRow}
          onDismiss={() => setOpened(null)}
        />
      )}
    </Screen>
  );
}
