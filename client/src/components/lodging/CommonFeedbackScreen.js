// Staff log a defect on common property. It queues like any other, and follows the same flow.

import { randomUUID } from "expo-crypto";
import { COMMON_PROPERTY } from "handover-rules/defectTerms";
import { useState } from "react";
import { useMembership } from "../../context/SessionContext";
import useForm from "../../hooks/useForm";
import useOutbox from "../../hooks/useOutbox";
import { holdsWork } from "../../services/offline/drafts";
import { placeFields } from "./commonPlace";
import { Button, EmptyState, Screen, Stack } from "../shared";
import DefectForm, { defectProblems } from "./DefectForm";
import LodgedCard from "./LodgedCard";
import useBlocks from "./useBlocks";

const BLANK = {
  isCommon: true,
  block: null,
  commonArea: "",
  basement: false,
  levelNumber: "",
  locationNote: "",
  photos: [],
};

function Feedback({ membership: { developmentId, developmentName, timezone }, navigation }) {
  const { lodge } = useOutbox();
  const [lodged, setLodged] = useState(null);
  const [place, setPlace] = useState(null);
  const blocks = useBlocks(developmentId);

  const form = useForm({
    draft: {
      name: `common:${developmentId}`,
      title: "Common property feedback",
      detail: developmentName,
      route: { name: "CommonFeedback" },
      holdsWork,
    },
    initial: { ...BLANK, developmentId, ...place },
    check: (values) => defectProblems(values, blocks),
    async save(values) {
      const { isCommon, locationNote, sticker, photos } = values;
      const id = randomUUID();
      const fields = { ...placeFields(values), locationNote: locationNote.trim() };
      await lodge(
        { id, developmentId, isCommon, ...fields, ...(sticker && { sticker }), photos },
        { timezone, category: COMMON_PROPERTY, item: COMMON_PROPERTY },
      );
      return { ...values, id };
    },
    onSaved: (defect) => setLodged(defect),
  });

  function addAnother() {
    const { block, commonArea, basement, levelNumber } = lodged;
    setPlace({ block, commonArea, basement, levelNumber });
    setLodged(null);
  }

  if (!lodged) {
    return <DefectForm form={form} photoField={form.photos("photos")} submitTitle="Submit" />;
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
