// One unfinished draft: what it holds, and ways to go back to it, save its photos or discard it.
// It draws nothing when there is no such draft.

import { useNavigation, useRoute } from "@react-navigation/native";
import { countOf } from "handover-rules/wording";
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

  const { title, detail, route } = draft.about;
  const photos = photosIn(draft.value);
  const spoken = joinDetails(title, detail);

  async function discard() {
    const lost = photos.length > 0 ? `, with its ${countOf(photos.length, "photo")}` : "";
    const agreed = await confirm({
      title: "Discard this draft?",
      message: `What you entered will be deleted from this app${lost}.`,
      confirmTitle: "Discard it",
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
        <Chip icon="edit-3" label="Unfinished" />
      </Row>
      <DraftContents value={draft.value} detail={detail} />
      <Row wrap>
        {route && route.name !== here.name && (
          <Button
            compact
            title="Open"
            label={`Open: ${spoken}`}
            onPress={() => navigation.navigate(route.name, route.params)}
          />
        )}
        <SavePhotosButton photos={photos} />
        <Button
          compact
          variant="text"
          title="Discard"
          label={`Discard: ${spoken}`}
          onPress={discard}
        />
      </Row>
      {confirmDialog}
    </Card>
  );
}
