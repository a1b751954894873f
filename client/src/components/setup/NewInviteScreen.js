// Invites owners, contractors or staff, singly or from a list.

import useDraft from "../../hooks/useDraft";
import useUnits from "../../hooks/useUnits";
import { EmptyState, FilterPills, QueryState, Screen, Text } from "../shared";
import inDevelopment from "./inDevelopment";
import InviteListForm from "./InviteListForm";
import OneInviteForm from "./OneInviteForm";
import { ROLE_OPTIONS } from "./setupWords";

const WAYS = [
  { value: "one", label: "One person" },
  { value: "list", label: "Paste a list" },
];

const ACCESS = {
  owner: (site) => `An owner sees only their own unit at ${site}.`,
  contractor: (site) =>
    `A contractor sees only their firm's jobs at ${site}, and never who owns a unit.`,
  staff: (site) => `Staff see and manage everything at ${site}.`,
};

function NewInviteScreen({ site, navigation, route: { params = {} } }) {
  const { developmentId, developmentName } = site;
  // The screen comes back as it was left, so that what was typed is in view again.
  const { draft: last, setDraft: setLast } = useDraft("inviteChoices", {
    role: "owner",
    way: "one",
  });
  const role = ACCESS[params.role] ? params.role : last.role;
  const way = params.way ?? (params.unitId ? "one" : last.way);
  const unitsQuery = useUnits(developmentId);
  const units = unitsQuery.data;

  function choose(choice) {
    setLast({ role, way, ...choice });
    navigation.setParams(choice);
  }

  const intro = (
    <>
      <FilterPills
        wrap
        label="Role"
        options={ROLE_OPTIONS}
        value={role}
        onChange={(next) => choose({ role: next })}
      />
      <Text tone="muted">{ACCESS[role](developmentName)}</Text>
      <FilterPills
        wrap
        label="How many"
        options={WAYS}
        value={way}
        onChange={(next) => choose({ way: next })}
      />
    </>
  );

  if (role === "owner" && !units?.length) {
    const action = { title: "Add units", onPress: () => navigation.navigate("AddUnits") };
    return (
      <Screen>
        {intro}
        <QueryState query={unitsQuery}>
          {() => (
            <EmptyState
              icon="home"
              title="No units yet"
              hint="An owner is invited to a unit."
              action={action}
            />
          )}
        </QueryState>
      </Screen>
    );
  }
  if (way === "one") {
    return (
      <OneInviteForm
        site={site}
        role={role}
        units={units}
        unitId={params.unitId}
        company={params.company}
        intro={intro}
      />
    );
  }
  return (
    <InviteListForm
      developmentId={developmentId}
      role={role}
      units={units}
      intro={intro}
      onDone={() => navigation.popTo("Invites")}
    />
  );
}

export default inDevelopment(NewInviteScreen);
