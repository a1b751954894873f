// Each of a case's photos, with what is hidden of it and the ways to hide more.

import { useState } from "react";
import { StyleSheet } from "react-native";
import { msg, plural, t } from "handover-rules/language";
import { useUser } from "../../context/SessionContext";
import useOutbox from "../../hooks/useOutbox";
import PendingBadge from "../outbox/PendingBadge";
import PhotoStrip from "../photos/PhotoStrip";
import { Button, Card, Row, Stack, Text, useConfirm, useToast } from "../shared";
import CoverModal from "./CoverModal";

const forGoodQuestion = () => ({
  title: t("Withhold this photo?"),
  message: t("It stays on the case, but the contractor will not get it. Only staff can undo this."),
  confirmTitle: t("Withhold"),
});

const NAMES = {
  before: msg("Before photo {number}"),
  after: msg("After photo {number}"),
  comment: msg("Comment photo {number}"),
  other: msg("Other photo {number}"),
};

const reachesContractor = ({ authorRole, to }) => [authorRole, to].includes("contractor");

function nameOf(photo, { photos, round }) {
  const alike = photos.filter((each) => each.phase === photo.phase && each.round === photo.round);
  const name = t(NAMES[photo.phase] ?? NAMES.other, { number: alike.indexOf(photo) + 1 });
  return round > 1 ? t("{photo}, round {round}", { photo: name, round: photo.round }) : name;
}

function stateOf({ withheld, unreadable, covers = [] }) {
  if (unreadable) return t("Withheld, because it could not be checked for writing");
  if (withheld) return t("Withheld from the contractor");
  return covers.length > 0
    ? plural(covers.length, "{count} part covered", "{count} parts covered")
    : null;
}

function PhotoRow({ photo, name, isStaff, onCover, onWithhold }) {
  const named = { photo: name.toLowerCase() };
  const button = (title, label, onPress) => (
    <Button compact variant="grey" title={title} label={label} onPress={onPress} />
  );
  const release = photo.unreadable ? "Check again" : "Release";
  return (
    <Row top gap="md">
      <PhotoStrip photos={[photo]} label={name} />
      <Stack gap="xs" style={styles.beside}>
        <Text variant="label">{name}</Text>
        {stateOf(photo) && (
          <Text variant="small" tone="muted">
            {stateOf(photo)}
          </Text>
        )}
        <Row wrap>
          {(isStaff || !photo.withheld) && button(t("Cover"), t("Cover {photo}", named), onCover)}
          {!photo.withheld &&
            button(t("Withhold"), t("Withhold {photo}", named), () => onWithhold(true))}
          {photo.withheld &&
            isStaff &&
            button(release, `${release} ${named.photo}`, () => onWithhold(false))}
        </Row>
      </Stack>
    </Row>
  );
}

export default function PhotosCard({ defect }) {
  const isStaff = useUser().role === "staff";
  const { move } = useOutbox();
  const toast = useToast();
  const [confirm, confirmDialog] = useConfirm();
  const [coveringKey, setCoveringKey] = useState(null);
  const sentOn = (defect.comments ?? []).filter(reachesContractor).flatMap((each) => each.photos);
  const photos = [...defect.photos, ...sentOn].filter(({ storageKey }) => storageKey);
  const named = { photos, round: defect.round };
  const covering = photos.find(({ storageKey }) => storageKey === coveringKey);
  if (photos.length === 0) return null;

  async function withhold({ storageKey }, withheld) {
    if (!isStaff && !(await confirm(forGoodQuestion()))) return;
    await move(defect, "withholdPhoto", { storageKey, withheld }).catch((error) =>
      toast(error.message, { tone: "danger" }),
    );
  }

  return (
    <Card title={t("Hide more in photos")} action={<PendingBadge row={defect} />}>
      <Text variant="small" tone="muted">
        {t(
          "Writing that is found in a photo is covered for you. Cover a face or anything else personal, or withhold the photo. The original stays on the case.",
        )}
      </Text>
      {photos.map((photo) => (
        <PhotoRow
          key={photo.storageKey}
          photo={photo}
          name={nameOf(photo, named)}
          isStaff={isStaff}
          onCover={() => setCoveringKey(photo.storageKey)}
          onWithhold={(withheld) => withhold(photo, withheld)}
        />
      ))}
      {covering && (
        <CoverModal
          defect={defect}
          photo={covering}
          name={nameOf(covering, named)}
          mayUncover={isStaff}
          onClose={() => setCoveringKey(null)}
        />
      )}
      {confirmDialog}
    </Card>
  );
}

const styles = StyleSheet.create({ beside: { flex: 1 } });
