// Staff log a defect on common property. It queues like any other, and follows the same flow.

import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { COMMON_PROPERTY } from "handover-rules/defectTerms";
import { useState } from "react";
import { useMembership } from "../../context/SessionContext";
import useDraft from "../../hooks/useDraft";
import useOutbox from "../../hooks/useOutbox";
import { placeFields } from "./commonPlace";
import { Button, EmptyState, Loading, Screen, Stack } from "../shared";
import DefectForm from "./DefectForm";
import LodgedCard from "./LodgedCard";

const BLANK = {
  isCommon: true,
  commonArea: "",
  basement: false,
  levelNumber: "",
  locationNote: "",
  photos: [],
};

function Feedback({ membership: { developmentId, timezone }, navigation }) {
  const { lodge } = useOutbox();
  const draftName = `common:${developmentId}`;
  const { draft, setDraft, clearDraft, ready } = useDraft(draftName, BLANK);
  const [lodged, setLodged] = useState(null);

  const submission = useMutation({
    mutationFn() {
      const { id, isCommon, locationNote, photos } = draft;
      const fields = { ...placeFields(draft), locationNote: locationNote.trim() };
      return lodge(
        { id, developmentId, isCommon, ...fields, photos },
        { timezone, category: COMMON_PROPERTY, item: COMMON_PROPERTY },
      );
    },
    onSuccess() {
      setLodged(draft);
      clearDraft();
    },
  });

  const change = (changes) => setDraft((current) => ({ ...current, ...changes, id: randomUUID() }));

  function addAnother() {
    const { commonArea, basement, levelNumber } = lodged;
    change({ commonArea, basement, levelNumber });
    setLodged(null);
  }

  if (!ready) return <Loading />;
  if (!lodged) {
    return (
      <DefectForm
        form={draft}
        onChange={change}
        pickerId={draftName}
        submitTitle="Submit"
        submission={submission}
      />
    );
  }
  return (
    <Screen>
      <LodgedCard id={lodged.id} />
      <Stack gap="sm">
        <Button icon="plus" title="Add another here" onPress={addAnother} />
        <Button variant="text" title="Finish" onPress={() => navigation.goBack()} />
      </Stack>
    </Screen>
  );
}

export default function CommonFeedbackScreen({ navigation }) {
  const { membership } = useMembership();
  if (!membership) {
    return <EmptyState icon="map" title="No development yet" hint="Create one in Setup first." />;
  }
  return <Feedback membership={membership} navigation={navigation} />;
}
