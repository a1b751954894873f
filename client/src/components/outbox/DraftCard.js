// One unfinished draft: what it holds, and ways to go back to it, save its photos or discard it.
// It draws nothing when there is no such draft.

import { useNavigation, useRoute } from "@react-navigation/native";
import { plural, t } from "handover-rules/language";
import { useAccountData } from "../../context/AccountDataContext";
import { photosIn } from "../../services/offline/drafts";
import { releasePhotos } from "../../services/offline/storedPhotos";
import { joinDetails } from "../../utils/words";
import { Button, Card, Chip, Row, Text, useConfirm } from "../shared";
import DraftContents from "./DraftContents";
import SavePhotosButton from "./SavePhotosButton";
import useUnfinished from "./useUnfinished";

export default function DraftCard({ name }) {
  const navigation = useNavigation();
  const here = useRoute();
  const { drafts } = useAccountData();
  const [confirm, confirmDialog] = useConfirm();
  const draft = useUnfinished().find((each) => each.name === name);
  if (!draft) return null;

  const { detail, route } = draft.about;
  const title = t(draft.about.title);
  const photos = photosIn(draft.value);
  const spoken = joinDetails(title, detail);

  async function discard() {
    const agreed = await confirm({
      title: t("Discard this draft?"),
      message:
        photos.length > 0
          ? plural(
              photos.length,
              "What you entered will be deleted from this app, with its {count} photo.",
              "What you entered will be deleted from this app, with its {count} photos.",
            )
          : t("What you entered will be deleted from this app."),
      confirmTitle: t("Discard it"),
      danger: true,
    });
    if (!agreed) return;
    await drafts.remove(name);
    await releasePhotos(photos.map(({ localName }) => localName));
  }

  return (
    <Card>
      <Row between wrap>
        <Text variant="strong">{title}</Text>
        <Chip icon="edit-3" label={t("Unfinished")} />
      </Row>
      <DraftContents value={draft.value} detail={detail} />
      <Row wrap>
        {route && route.name !== here.name && (
          <Button
            compact
            title={t("Open::draft")}
            label={t("Open: {name}", { name: spoken })}
            onPress={() => navigation.navigate(route.name, route.params)}
          />
        )}
        <SavePhotosButton photos={photos} />
        <Button
          compact
          variant="text"
          title={t("Discard")}
          label={t("Discard: {name}", { name: spoken })}
          onPress={discard}
        />
      </Row>
      {confirmDialog}
    </Card>
  );
}
