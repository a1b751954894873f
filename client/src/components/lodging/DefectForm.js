// A defect on one page: its fields, its photos, and a button that checks them before it submits.

import { photosProblem } from "handover-rules/inputs";
import { t } from "handover-rules/language";
import usePreparingPhotos from "../photos/usePreparingPhotos";
import { locationNoteProblem } from "../../utils/catalogueChoices";
import { placeProblems } from "./commonPlace";
import PhotoPicker from "../photos/PhotoPicker";
import PinField from "../plans/PinField";
import { Button, Card, DraftNotice, ErrorNotice, Notice, Screen, Text } from "../shared";
import CommonFields from "./CommonFields";
import ItemFields from "./ItemFields";
import NoteFields from "./NoteFields";
import PrivacyLine from "./PrivacyLine";
import StickerField from "./StickerField";

export const defectProblems = (form, blocks) => ({
  ...(form.isCommon
    ? placeProblems(form, blocks)
    : { item: form.item ? null : t("Choose an item.") }),
  locationNote: locationNoteProblem(form),
  photos: photosProblem(form.photos.length, "before"),
});

/** `form` comes from `useForm`, and `photoField` goes to the picker. `children` go above the fields. */
export default function DefectForm({ form, photoField, submitTitle, children }) {
  const { values, errors, edit } = form;
  const preparing = usePreparingPhotos();

  const footer = (
    <>
      <ErrorNotice error={form.error} />
      {form.invalid && (
        <Text variant="small" tone="danger" center>
          {t("Check the fields marked in red.")}
        </Text>
      )}
      <Button title={submitTitle} loading={form.saving || preparing} onPress={form.submit} />
    </>
  );

  return (
    <Screen footer={footer}>
      {children}
      <DraftNotice form={form} disabled={preparing} />
      <Card>
        {values.isCommon ? (
          <>
            <CommonFields form={values} errors={errors} onChange={edit} />
            <StickerField value={values.sticker} onChange={edit} />
          </>
        ) : (
          <>
            <ItemFields form={values} error={errors.item} onChange={edit} />
            <NoteFields form={values} error={errors.locationNote} onChange={edit} />
          </>
        )}
        {values.partial ? (
          // This device knows only the first of them.
          <Notice icon="image">
            {t("The photos can be changed once this case has loaded in full.")}
          </Notice>
        ) : (
          <PhotoPicker {...photoField} />
        )}
      </Card>
      {!values.isCommon && <PinField unit={values} form={values} onChange={edit} />}
      <PrivacyLine />
    </Screen>
  );
}
