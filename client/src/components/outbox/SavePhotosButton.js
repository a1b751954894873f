// Hands the user copies of photos that only this app has.

import { t } from "handover-rules/language";
import { saveStoredPhoto } from "../../services/offline/storedPhotos";
import { Button, useToast } from "../shared";

export default function SavePhotosButton({ photos }) {
  const toast = useToast();

  async function save() {
    try {
      for (const photo of photos) await saveStoredPhoto(photo);
    } catch {
      toast(t("The photos could not be saved. Try again."), { tone: "danger" });
    }
  }

  if (photos.length === 0) return null;
  return <Button compact variant="grey" icon="download" title={t("Save photos")} onPress={save} />;
}
