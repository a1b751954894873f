// Invites owners, contractors or staff, singly or from a list.

import { parseInviteList } from "handover-rules/inviteList";
import { countOf } from "handover-rules/wording";
import { useCallback } from "react";
import useDraft from "../../hooks/useDraft";
import { useImportInvites } from "./useSetup";
import useUnits from "../../hooks/useUnits";
import { joinDetails } from "../../utils/words";
import { EmptyState, FilterPills, QueryState, Screen, Text, useToast } from "../shared";
import inDevelopment from "./inDevelopment";
import OneInviteForm from "./OneInviteForm";
import PastedListForm from "./PastedListForm";
import { ROLE_OPTIONS } from "./setupWords";

const WAYS = [
  { value: "one", label: "One person" },
  { value: "list", label: "Paste a list" },
];

const LISTS = {
  owner: {
    columns: "unit, name and email",
    example: "Unit, Name, Email\nBlk 12 #05-34, Tan Mei Ling, mei@example.com",
  },
  contractor: {
    columns: "name, email and company",
    example: "Name, Email, Company\nRavi Kumar, ravi@example.com, Ace Tiling",
  },
  staff: { columns: "name and email", example: "Name, Email\nNur Aisyah, aisyah@example.com" },
};

const ACCESS = {
  owner: (site) => `An owner sees only their own unit at ${site}.`,
  contractor: (site) => `A contractor sees only their jobs at ${site}, and never who owns a unit.`,
  staff: (site) => `Staff see and manage everything at ${site}.`,
};

const summaryOf = ({ invites, skipped }) =>
  joinDetails(
    `${countOf(invites.length, "invite")} created`,
    skipped > 0 && `${skipped.toLocaleString("en-SG")} already invited`,
  );

function NewInviteScreen({ site, navigation, route: { params = {} } }) {
  const { developmentId, developmentName } = site;
  const toast = useToast();
  // The screen comes back as it was left, so that what was typed is in view again.
  const { draft: last, setDraft: setLast } = useDraft("inviteChoices", {
    role: "owner",
    way: "one",
  });
  const role = LISTS[params.role] ? params.role : last.role;
  const way = params.way ?? (params.unitId ? "one" : last.way);
  const unitsQuery = useUnits(developmentId);
  const units = unitsQuery.data;
  const parse = useCallback((text) => parseInviteList(text, role, units), [role, units]);
  const importing = useImportInvites(developmentId, role);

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
      <OneInviteForm site={site} role={role} units={units} unitId={params.unitId} intro={intro} />
    );
  }
  return (
    <PastedListForm
      draftName={`inviteList:${developmentId}:${role}`}
      intro={intro}
      field={{
        label: "Invite list",
        hint: `One person on each line, with their ${LISTS[role].columns}. Anyone already invited is skipped.`,
        placeholder: LISTS[role].example,
      }}
      verb="Create"
      noun="invite"
      parse={parse}
      rowOf={({ name, email, unitRef, companyName }) => ({
        title: name ?? "No name",
        detail: joinDetails(unitRef ?? companyName, email),
      })}
      change={importing}
      onSaved={(reply) => {
        toast(summaryOf(reply));
        navigation.popTo("Invites");
      }}
    />
  );
}

export default inDevelopment(NewInviteScreen);
