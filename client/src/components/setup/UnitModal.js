// One unit: its type and liability date, ways to invite its owner or transfer it, and removal if it was a mistake.

import { useNavigation } from "@react-navigation/native";
import { formatDay } from "handover-rules/dates";
import { useState } from "react";
import useForm from "../../hooks/useForm";
import { useChangeUnit, useRemoveUnit } from "./useSetup";
import { Button, FormDialog, useConfirm } from "../shared";
import LiabilityField from "./LiabilityField";
import TransferUnitModal from "./TransferUnitModal";
import UnitTypeFields from "./UnitTypeFields";

export default function UnitModal({ site, unit, onDismiss }) {
  const navigation = useNavigation();
  const [confirm, confirmDialog] = useConfirm();
  const [transferring, setTransferring] = useState(false);
  const removal = useRemoveUnit();
  const form = useForm({
    draft: { name: `unit:${unit.id}`, title: "Unit details", detail: unit.ref },
    initial: { liabilityEndsOn: unit.liabilityEndsOn, unitTypeId: unit.unitTypeId, mirrored: unit.mirrored },
    save: useChangeUnit(unit.id).mutateAsync,
    onSaved: onDismiss,
  });

  async function remove() {
    const message = "A unit can be removed only while it has no invite, booking or defect.";
    if (
      await confirm({ title: `Remove ${unit.ref}?`, message, confirmTitle: "Remove", danger: true })
    ) {
      removal.mutate(unit.id, { onSuccess: onDismiss });
    }
  }

  function inviteOwner() {
    onDismiss();
    navigation.navigate("NewInvite", { role: "owner", unitId: unit.id });
  }

  if (transferring) {
    return <TransferUnitModal unit={unit} site={site} onDismiss={onDismiss} />;
  }
  const siteDate = site.liabilityEndsOn ? formatDay(site.liabilityEndsOn) : "not set";
  return (
    <FormDialog
      form={form}
      title={unit.ref}
      extra={
        <Button variant="text" title="Remove unit" loading={removal.isPending} onPress={remove} />
      }
      extraError={removal.error}
      onDismiss={onDismiss}
    >
      <Button variant="grey" icon="mail" title="Invite an owner" onPress={inviteOwner} />
      <Button
        variant="grey"
        icon="repeat"
        title="Transfer unit"
        onPress={() => setTransferring(true)}
      />
      <UnitTypeFields developmentId={site.developmentId} form={form} />
      <LiabilityField
        site={site}
        placeholder="Same as the development"
        hint={`The development's date is ${siteDate}.`}
        {...form.choice("liabilityEndsOn")}
      />
      {confirmDialog}
    </FormDialog>
  );
}
