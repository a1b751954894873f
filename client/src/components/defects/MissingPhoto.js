// Stands where a defect's photos would, if it came without any, and takes them at any time.

import { photosProblem } from "handover-rules/inputs";
import { msg, t } from "handover-rules/language";
import { mayAct } from "handover-rules/statusFlow";
import { useUser } from "../../context/SessionContext";
import useForm from "../../hooks/useForm";
import useOutbox from "../../hooks/useOutbox";
import caseDraft from "../caseParts/caseDraft";
import useAnnouncement from "../outbox/useAnnouncement";
import PhotoPicker from "../photos/PhotoPicker";
import usePreparingPhotos from "../photos/usePreparingPhotos";
import { Button, DraftNotice, ErrorNotice, Stack, Text } from "../shared";

export default function MissingPhoto({ defect }) {
  const { role } = useUser();
  const { moveAll } = useOutbox();
  const announce = useAnnouncement();
  const preparing = usePreparingPhotos();
  const form = useForm({
    draft: caseDraft("addPhotos", defect, msg("Photos to add")),
    initial: { photos: [] },
    check: ({ photos }) => ({ photos: photosProblem(photos.length, "before") }),
    save: ({ photos }) => moveAll([defect], "addPhotos", { photos }),
    onSaved: (entries) => announce(entries, t("Added to the case")),
  });

  return (
    <Stack>
      <Text tone="muted">{t("This defect was lodged without a photo.")}</Text>
      {mayAct("addPhotos", role, defect) && (
        <>
          <DraftNotice form={form} disabled={preparing} />
          <PhotoPicker
            label={t("Add one, so that the contractor finds it")}
            {...form.photos("photos")}
          />
          <ErrorNotice error={form.error} />
          {form.edited && (
            <Button
              title={t("Add to the case")}
              loading={form.saving || preparing}
              onPress={form.submit}
            />
          )}
        </>
      )}
    </Stack>
  );
}
