// One unit type: its plan, its name, the rooms that its owners are offered, and its units.

import { useLayoutEffect } from "react";
import useCatalogue from "../../hooks/useCatalogue";
import useForm from "../../hooks/useForm";
import useUnits from "../../hooks/useUnits";
import useUnitTypes from "../../hooks/useUnitTypes";
import { changeUnitType, removeUnitType } from "../../services/api/unitTypes";
import { roomsOf } from "../../utils/catalogueChoices";
import FormScreen from "../setup/FormScreen";
import inDevelopment from "../setup/inDevelopment";
import { missing, NAME_FIELD } from "../setup/setupWords";
import {
  Button,
  EmptyState,
  ErrorNotice,
  Field,
  hasShowableData,
  Pill,
  QueryState,
  Row,
  TextField,
  useConfirm,
  useToast,
} from "../shared";
import PlanCard from "./PlanCard";
import StacksField from "./StacksField";
import useUnitTypeChange from "./useUnitTypeChange";

function RoomsField({ all, value, error, onChange }) {
  const toggle = (room) => all.filter((each) => value.includes(each) !== (each === room));
  return (
    <Field label="Rooms" hint="Owners are offered only these." error={error}>
      <Row wrap>
        {all.map((room) => (
          <Pill
            key={room}
            label={room}
            selected={value.includes(room)}
            onPress={() => onChange(toggle(room))}
          />
        ))}
      </Row>
    </Field>
  );
}

function TypeForm({ type, others, units, allRooms, navigation }) {
  const { id, developmentId, name, unitIds, mirroredUnitIds } = type;
  const toast = useToast();
  const [confirm, confirmDialog] = useConfirm();
  const saving = useUnitTypeChange(developmentId, (changes) => changeUnitType(id, changes));
  const removal = useUnitTypeChange(developmentId, async () => {
    await removeUnitType(id);
    navigation.goBack();
  });
  const initial = {
    name,
    rooms: type.rooms.length > 0 ? type.rooms : allRooms,
    unitIds,
    mirroredUnitIds,
  };
  const form = useForm({
    draft: { name: `unitType:${id}`, title: "Unit type", detail: name },
    initial,
    check: (values) => ({
      name: missing(values.name, "Enter the type's name."),
      rooms: values.rooms.length === 0 && allRooms.length > 0 ? "Choose at least one room." : null,
    }),
    save: (values) =>
      saving.mutateAsync(
        Object.fromEntries(
          Object.entries(values).filter(([field, value]) => value !== initial[field]),
        ),
      ),
    onSaved() {
      toast("Unit type saved");
      navigation.goBack();
    },
  });

  async function remove() {
    const message = "Its units will be offered every room, and no plan. Defects keep their pins.";
    if (
      await confirm({ title: `Remove ${name}?`, message, confirmTitle: "Remove", danger: true })
    ) {
      removal.mutate();
    }
  }

  return (
    <FormScreen form={form} action="Save" intro={<PlanCard type={type} />}>
      <TextField label="Name" {...NAME_FIELD} {...form.text("name")} />
      <RoomsField all={allRooms} {...form.choice("rooms")} />
      <StacksField units={units} others={others} values={form.values} onChange={form.edit} />
      <ErrorNotice error={removal.error} />
      <Button
        variant="text"
        title="Remove this type"
        loading={removal.isPending}
        onPress={remove}
      />
      {confirmDialog}
    </FormScreen>
  );
}

function UnitTypeScreen({ site: { developmentId }, route, navigation }) {
  const queries = [
    useUnitTypes(developmentId),
    useUnits(developmentId),
    useCatalogue(developmentId),
  ];
  const [types, units, catalogue] = queries.map(({ data }) => data);
  const type = types?.find(({ id }) => id === route.params.id);
  const title = type?.name ?? "Unit type";
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const waiting = queries.find((query) => !hasShowableData(query));
  if (waiting) return <QueryState query={waiting} />;
  if (!type)
    return <EmptyState icon="search" title="Not found" hint="This unit type has been removed." />;
  return (
    <TypeForm
      {...{ type, units, navigation }}
      others={types.filter((each) => each !== type)}
      allRooms={roomsOf(catalogue)}
    />
  );
}

export default inDevelopment(UnitTypeScreen);
