// A unit's type, liability date and people, and ways to transfer it or to remove one added by mistake.

import { useNavigation } from "@react-navigation/native";
import { formatDay } from "handover-rules/dates";
import { useState } from "react";
import { useMembership } from "../../context/SessionContext";
import useToday from "../../hooks/useToday";
import useUnits from "../../hooks/useUnits";
import UnitPeopleRow from "../privacy/UnitPeopleRow";
import TransferUnitModal from "../setup/TransferUnitModal";
import { useRemoveUnit } from "../setup/useSetup";
import { Card, Divider, ListRow, QueryState, useConfirm, useToast } from "../shared";
import UnitTypeRows from "../unitTypes/UnitTypeRows";
import LiabilityModal from "./LiabilityModal";

function liabilityWords(unit, site, today) {
  const endsOn = unit.liabilityEndsOn ?? site.liabilityEndsOn;
  if (!endsOn) return { title: "Liability period", detail: "No end date is set" };
  return {
    title: `Liability ${endsOn < today ? "ended" : "ends"} ${formatDay(endsOn)}`,
    detail: unit.liabilityEndsOn ? "This unit’s own date" : "The development’s date",
  };
}

function RemoveRow({ unit }) {
  const navigation = useNavigation();
  const toast = useToast();
  const [confirm, confirmDialog] = useConfirm();
  const removal = useRemoveUnit();

  async function remove() {
    const message = "A unit can be removed only while it has no invite, booking or defect.";
    const question = {
      title: `Remove ${unit.ref}?`,
      message,
      confirmTitle: "Remove",
      danger: true,
    };
    if (!(await confirm(question))) return;
    try {
      await removal.mutateAsync(unit.id);
      toast(`${unit.ref} removed`);
      navigation.goBack();
    } catch (error) {
      toast(error.message, { tone: "danger" });
    }
  }

  return (
    <>
      <Divider />
      <ListRow icon="trash-2" title="Remove unit" detail="If added by mistake" onPress={remove} />
      {confirmDialog}
    </>
  );
}

function Settings({ unit, site }) {
  const navigation = useNavigation();
  const { select } = useMembership();
  const today = useToday(site.timezone);
  const [opened, setOpened] = useState(null);
  const dialog = { unit, site, onDismiss: () => setOpened(null) };

  function invite() {
    select(site.id);
    navigation.navigate("NewInvite", { role: "owner", unitId: unit.id });
  }

  return (
    <Card flush>
      <UnitTypeRows unit={unit} />
      <ListRow
        icon="shield"
        {...liabilityWords(unit, site, today)}
        onPress={() => setOpened("liability")}
      />
      <Divider />
      <UnitPeopleRow unitId={unit.id} />
      <Divider />
      <ListRow icon="mail" title="Invite an owner" onPress={invite} />
      <Divider />
      <ListRow
        icon="repeat"
        title="Transfer unit"
        detail="When it is sold"
        onPress={() => setOpened("transfer")}
      />
      {unit.handoverStatus === "pending" && <RemoveRow unit={unit} />}
      {opened === "liability" && <LiabilityModal {...dialog} />}
      {opened === "transfer" && <TransferUnitModal {...dialog} />}
    </Card>
  );
}

export default function UnitSettingsCard({ unitId, site }) {
  const query = useUnits(site.developmentId);
  const unit = query.data?.find(({ id }) => id === unitId);
  return (
    <QueryState query={query}>{() => unit && <Settings unit={unit} site={site} />}</QueryState>
  );
}
