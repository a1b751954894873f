// Changes one row of a previewed list.

import { rowProblems } from "handover-rules/checkerRows";
import { t, term } from "handover-rules/language";
import { tidySticker } from "handover-rules/stickers";
import useForm from "../../../hooks/useForm";
import { joinDetails } from "../../../utils/words";
import { caseNameOf } from "../../caseParts/caseWords";
import PhotoPicker from "../../photos/PhotoPicker";
import usePreparingPhotos from "../../photos/usePreparingPhotos";
import { Checkbox, FormDialog, Notice } from "../../shared";
import ItemFields from "../ItemFields";
import NoteFields from "../NoteFields";
import { rowNameOf } from "./ListRowCard";

const MOST_TWINS = 5;

/** `roommates` counts the other rows whose room has the same name, and is not one of the unit's. */
export default function MendRowModal({
  unit,
  row: { twins, problem, ...row },
  roommates,
  onSave,
  onDismiss,
}) {
  const preparing = usePreparingPhotos();
  const form = useForm({
    initial: { ...row, movesAll: true },
    check: (values) => ({
      ...rowProblems(values),
      item: values.item ? null : t("Choose an item."),
    }),
    save: ({ movesAll, ...values }) =>
      onSave(
        { ...values, sticker: tidySticker(values.sticker), isSure: true, photoProblem: null },
        movesAll && roommates > 0,
      ),
    onSaved: onDismiss,
  });
  const { values, errors, edit } = form;

  return (
    <FormDialog form={form} title={rowNameOf(row)} busy={preparing} onDismiss={onDismiss}>
      {twins.length > 0 && (
        <Notice tone="warning" icon="copy" title={t("Already open in this room")}>
          {twins
            .slice(0, MOST_TWINS)
            .map((twin) => joinDetails(caseNameOf(twin), term(twin.item), twin.locationNote))
            .join("\n")}
        </Notice>
      )}
      <ItemFields
        form={{ ...unit, ...values }}
        error={errors.room ?? errors.item}
        onChange={edit}
      />
      {roommates > 0 && values.room !== row.room && (
        <Checkbox
          label={t("Also move the other rows ({count}) that had this room", { count: roommates })}
          {...form.tick("movesAll")}
        />
      )}
      <NoteFields
        form={values}
        error={errors.locationNote}
        stickerError={errors.sticker}
        onChange={edit}
      />
      <PhotoPicker {...form.photos("photos")} pickerId={`checkerRow:${unit.unitId}:${row.id}`} />
    </FormDialog>
  );
}
