// Lodging in one unit: room, category, item, note, photos and review, and then on to the next.

import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { t } from "handover-rules/language";
import useLodgeWizard from "./useLodgeWizard";
import useUnitDefects from "../../hooks/useUnitDefects";
import { Button, Screen, Stack } from "../shared";
import CommonestItems from "./CommonestItems";
import LodgedCard from "./LodgedCard";
import WizardStep from "./WizardStep";

export default function LodgeWizard({ unit, start, catalogue }) {
  const navigation = useNavigation();
  const wizard = useLodgeWizard(unit, start);
  const { defects } = useUnitDefects(unit.unitId);
  const [lodged, setLodged] = useState(null);

  function showLodged() {
    setLodged(wizard.draft);
    wizard.clearDraft();
  }

  function lodgeNext(from) {
    wizard.restart(from);
    setLodged(null);
  }

  if (!lodged) {
    const props = { wizard, unit, catalogue, defects };
    return <WizardStep key={wizard.draft.step} {...props} onSubmitted={showLodged} />;
  }

  // No footer: a second tap on Submit must land on nothing.
  return (
    <Screen>
      <LodgedCard id={lodged.id} />
      <CommonestItems
        title={t("Next in this room")}
        room={lodged.room}
        {...{ catalogue, defects }}
        onChoose={(choice) => lodgeNext({ choice })}
      />
      <Stack gap="sm">
        <Button
          icon="plus"
          title={t("Lodge another in this room")}
          onPress={() => lodgeNext({ room: lodged.room })}
        />
        <Button
          variant="grey"
          icon="repeat"
          title={t("Same again")}
          onPress={() => lodgeNext({ sameAs: lodged })}
        />
        <Button
          variant="grey"
          icon="grid"
          title={t("Another room")}
          onPress={() => lodgeNext({})}
        />
        <Button variant="text" title={t("Finish")} onPress={() => navigation.goBack()} />
      </Stack>
    </Screen>
  );
}
