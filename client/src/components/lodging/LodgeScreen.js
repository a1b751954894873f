// Settles which unit a defect is for and where the wizard starts, and then opens the wizard, or
// another `Form` for lodging in a unit.

import { t } from "handover-rules/language";
import { useMembership, useUser } from "../../context/SessionContext";
import useDefect from "../../hooks/useDefect";
import useUnitCatalogue from "../../hooks/useUnitCatalogue";
import useUnits from "../../hooks/useUnits";
import { EmptyState, QueryState } from "../shared";
import LodgeWizard from "./LodgeWizard";
import UnitChooser from "./UnitChooser";

function UnitWizard({
  membership: { developmentId, timezone },
  unitId,
  unitRef,
  start,
  Form = LodgeWizard,
}) {
  const catalogue = useUnitCatalogue(developmentId, unitId);
  return (
    <QueryState query={catalogue}>
      {(items) =>
        items.length > 0 ? (
          <Form
            key={unitId}
            unit={{ unitId, unitRef, developmentId, timezone }}
            start={start}
            catalogue={items}
          />
        ) : (
          <EmptyState
            icon="list"
            title={t("The defect catalogue is empty")}
            hint={t("Defects can be lodged once the managing agent has added its rooms and items.")}
          />
        )
      }
    </QueryState>
  );
}

function StaffLodging({ membership, unitId, onChooseUnit, ...form }) {
  const units = useUnits(membership.developmentId);
  const unit = units.data?.find(({ id }) => id === unitId);
  if (!unit) return <UnitChooser query={units} onChoose={onChooseUnit} />;
  return <UnitWizard membership={membership} unitId={unit.id} unitRef={unit.ref} {...form} />;
}

function Lodging({ unitId, navigation, ...form }) {
  const { role } = useUser();
  const { membership, memberships } = useMembership();
  if (!membership) {
    return (
      <EmptyState
        icon="home"
        title={t("Nowhere to lodge yet")}
        hint={t("This account has no unit or development.")}
      />
    );
  }
  if (role === "staff") {
    const onChooseUnit = (id) => navigation.setParams({ unitId: id });
    return <StaffLodging {...{ membership, unitId, onChooseUnit }} {...form} />;
  }
  const own = memberships.find((each) => each.unitId === unitId) ?? membership;
  return <UnitWizard membership={own} unitId={own.unitId} unitRef={own.unitRef} {...form} />;
}

function SameAgain({ id, navigation }) {
  const { defect, ...query } = useDefect(id);
  if (!defect) return <QueryState query={query}>{() => null}</QueryState>;
  return <Lodging unitId={defect.unitId} start={{ sameAs: defect }} navigation={navigation} />;
}

export default function LodgeScreen({ route, navigation, Form }) {
  const { unitId, room, sameAs } = route.params ?? {};
  if (sameAs) return <SameAgain id={sameAs} navigation={navigation} />;
  return <Lodging unitId={unitId} start={{ room }} Form={Form} navigation={navigation} />;
}
