// Each of a case's photos, with what is hidden of it and the ways to hide more.

import { countOf } from "handover-rules/wording";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useUser } from "../../context/SessionContext";
import useOutbox from "../../hooks/useOutbox";
import { PHASE_LABELS } from "../../utils/words";
import PendingBadge from "../outbox/PendingBadge";
import PhotoStrip from "../photos/PhotoStrip";
import { Button, Card, Row, Stack, Text, useConfirm, useToast } from "../shared";
import CoverModal from "./CoverModal";

const FOR_GOOD = {
  title: "Withhold this photo?",
  message: "It stays on the case, but the contractor will not get it. Only staff can undo this.",
  confirmTitle: "Withhold",
};

const reachesContractor = ({ authorRole, to }) => [authorRole, to].includes("contractor");

function nameOf(photo, { photos, round }) {
  const alike = photos.filter((each) => each.phase === photo.phase && each.round === photo.round);
  const name = `${PHASE_LABELS[photo.phase] ?? "Other"} photo ${alike.indexOf(photo) + 1}`;
  return round > 1 ? `${name}, round ${photo.round}` : name;
}

function stateOf({ withheld, unreadable, covers = [] }) {
  if (unreadable) return "Withheld, because it could not be checked for writing";
  if (withheld) return "Withheld from the contractor";
  return covers.length > 0 ? `${countOf(covers.length, "part")} covered` : null;
}

function PhotoRow({ photo, name, isStaff, onCover, onWithhold }) {
  const button = (title, onPress) => (
    <Button
      compact
      variant="grey"
      title={title}
      label={`${title} ${name.toLowerCase()}`}
      onPress={onPress}
    />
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
          {(isStaff || !photo.withheld) && button("Cover", onCover)}
          {!photo.withheld && button("Withhold", () => onWithhold(true))}
          {photo.withheld && isStaff && button(release, () => onWithhold(false))}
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
    if (!isStaff && !(await confirm(FOR_GOOD))) return;
    await move(defect, "withholdPhoto", { storageKey, withheld }).catch((error) =>
      toast(error.message, { tone: "danger" }),
    );
  }

  return (
    <Card title="Hide more in photos" action={<PendingBadge row={defect} />}>
      <Text variant="small" tone="muted">
        Writing that is found in a photo is covered for you. Cover a face or anything else personal,
        or withhold the photo. The original stays on the case.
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
