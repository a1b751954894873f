// A development's unit types, and a way to add one.

import { countOf } from "handover-rules/wording";
import { useState } from "react";
import useForm from "../../hooks/useForm";
import useUnits from "../../hooks/useUnits";
import useUnitTypes from "../../hooks/useUnitTypes";
import { addUnitType } from "../../services/api/unitTypes";
import { joinDetails } from "../../utils/words";
import inDevelopment from "../setup/inDevelopment";
import RowCard from "../setup/RowCard";
import { missing, NAME_FIELD } from "../setup/setupWords";
import { Button, EmptyState, FormDialog, PagedList, Screen, Text, TextField } from "../shared";
import useUnitTypeChange from "./useUnitTypeChange";

const detailOf = ({ unitIds, mirroredUnitIds, rooms, plan }) =>
  joinDetails(
    countOf(unitIds.length, "unit"),
    mirroredUnitIds.length > 0 && `${mirroredUnitIds.length} mirrored`,
    rooms.length > 0 ? countOf(rooms.length, "room") : "All rooms",
    !plan && "No plan yet",
  );

function NewTypeDialog({ developmentId, onAdded, onDismiss }) {
  const form = useForm({
    initial: { developmentId, name: "" },
    check: ({ name }) => ({ name: missing(name, "Enter the type's name.") }),
    save: useUnitTypeChange(developmentId, addUnitType).mutateAsync,
    onSaved(type) {
      onDismiss();
      onAdded(type);
    },
  });
  return (
    <FormDialog form={form} title="New unit type" action="Add" onDismiss={onDismiss}>
      <TextField label="Name" placeholder="B2 (2-bedroom)" {...NAME_FIELD} {...form.text("name")} />
    </FormDialog>
  );
}

function UnitTypesScreen({ site: { developmentId }, navigation }) {
  const query = useUnitTypes(developmentId);
  const untyped = useUnits(developmentId).data?.filter(({ unitTypeId }) => !unitTypeId).length;
  const [adding, setAdding] = useState(false);
  const types = query.data ?? [];
  const open = ({ id }) => navigation.navigate("UnitType", { id });

  return (
    <Screen
      scroll={false}
      footer={<Button icon="plus" title="Add a unit type" onPress={() => setAdding(true)} />}
    >
      <PagedList
        query={query}
        items={types}
        renderItem={({ item }) => (
          <RowCard
            icon="map"
            title={item.name}
            detail={detailOf(item)}
            onPress={() => open(item)}
          />
        )}
        header={
          types.length > 0 &&
          untyped > 0 && <Text tone="muted">{`${countOf(untyped, "unit")} with no type`}</Text>
        }
        empty={
          <EmptyState
            icon="map"
            title="No unit types yet"
            hint="A type offers owners only their own rooms, and a floor plan to pin defects on. Add one here, or give the unit list a Type column."
          />
        }
      />
      {adding && (
        <NewTypeDialog
          developmentId={developmentId}
          onAdded={open}
          onDismiss={() => setAdding(false)}
        />
      )}
    </Screen>
  );
}

export default inDevelopment(UnitTypesScreen);
