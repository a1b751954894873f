// A defect on one page: its fields, its photos, and a button that checks them before it submits.

import { photosProblem } from "handover-rules/inputs";
import { useState } from "react";
import usePreparingPhotos from "../photos/usePreparingPhotos";
import { locationNoteProblem } from "../../utils/catalogueChoices";
import { placeProblems } from "./commonPlace";
import PhotoPicker from "../photos/PhotoPicker";
import { Button, Card, ErrorNotice, Notice, Screen, Text } from "../shared";
import CommonFields from "./CommonFields";
import ItemFields from "./ItemFields";
import NoteFields from "./NoteFields";
import PrivacyLine from "./PrivacyLine";

const problemsOf = (form) => ({
  ...(form.isCommon ? placeProblems(form) : { item: form.item ? null : "Choose an item." }),
  locationNote: locationNoteProblem(form),
  photos: photosProblem(form.photos.length, "before"),
});

/** `submission` is the mutation to run. `children` go above the fields. */
export default function DefectForm({
  form,
  onChange,
  pickerId,
  submitTitle,
  submission,
  children,
}) {
  const [tried, setTried] = useState(false);
  const preparing = usePreparingPhotos();
  const problems = problemsOf(form);
  const isValid = !Object.values(problems).some(Boolean);
  const errors = tried ? problems : {};

  function submit() {
    setTried(true);
    if (isValid) submission.mutate();
  }

  const footer = (
    <>
      <ErrorNotice error={submission.error} />
      {tried && !isValid && (
        <Text variant="small" tone="danger" center>
          Check the fields marked in red.
        </Text>
      )}
      <Button title={submitTitle} loading={submission.isPending || preparing} onPress={submit} />
    </>
  );

  return (
    <Screen footer={footer}>
      {children}
      <Card>
        {form.isCommon ? (
          <CommonFields form={form} errors={errors} onChange={onChange} />
        ) : (
          <>
            <ItemFields form={form} error={errors.item} onChange={onChange} />
            <NoteFields form={form} error={errors.locationNote} onChange={onChange} />
          </>
        )}
        {form.partial ? (
          // A correction replaces the whole list, and this device knows only the first of them.
          <Notice icon="image">The photos can be changed once this case has loaded in full.</Notice>
        ) : (
          <PhotoPicker
            pickerId={pickerId}
            photos={form.photos}
            error={errors.photos}
            onChange={(photos) => onChange({ photos })}
          />
        )}
      </Card>
      <PrivacyLine />
    </Screen>
  );
}
