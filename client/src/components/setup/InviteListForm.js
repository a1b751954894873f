// Invites everyone on a pasted list. Members and people already invited are shown, but not counted.

import { randomUUID } from "expo-crypto";
import { parseInviteList, placeKey } from "handover-rules/inviteList";
import { countOf } from "handover-rules/wording";
import { useCallback, useMemo, useRef } from "react";
import { joinDetails } from "../../utils/words";
import { useToast } from "../shared";
import PastedListForm from "./PastedListForm";
import { useImportInvites, useInvites, useMembers } from "./useSetup";

const FIELDS = {
  owner: {
    hint: "One unit on each line, with its owners' names and emails. Phone numbers are kept only to hide them from contractors.",
    placeholder:
      "Unit, Name, Email, Phone\nBlk 12 #05-34, Tan Mei Ling, mei@example.com, 9123 4567",
  },
  contractor: {
    hint: "One person on each line, with their name, email and company.",
    placeholder: "Name, Email, Company\nRavi Kumar, ravi@example.com, Ace Tiling",
  },
  staff: {
    hint: "One person on each line, with their name and email.",
    placeholder: "Name, Email\nNur Aisyah, aisyah@example.com",
  },
};

const summaryOf = ({ invites, skipped }) =>
  joinDetails(
    invites.length > 0 ? `${countOf(invites.length, "invite")} created` : "List saved",
    skipped > 0 && `${skipped.toLocaleString("en-SG")} already invited`,
  );

/** A function from a record to why it gets no invite, if it gets none. */
function useSkipReason(developmentId, role) {
  const invites = useInvites(developmentId).data?.invites;
  const members = useMembers(developmentId).data;
  return useMemo(() => {
    const marked = (people = [], reason) =>
      people.filter((each) => each.role === role).map((each) => [placeKey(each), reason]);
    const waiting = invites?.filter(({ state }) => state === "waiting");
    const reasons = new Map([...marked(waiting, "Invited"), ...marked(members, "Has access")]);
    return (record) => reasons.get(placeKey(record));
  }, [invites, members, role]);
}

export default function InviteListForm({ developmentId, role, units, intro, onDone }) {
  const toast = useToast();
  const parse = useCallback((text) => parseInviteList(text, role, units), [role, units]);
  const importing = useImportInvites(developmentId, role);
  const lastSent = useRef(null);

  /** A list sent again after a lost reply keeps its id, so the reply counts what it created. */
  function save(text) {
    const list = `${developmentId} ${role} ${text}`;
    if (lastSent.current?.list !== list) lastSent.current = { list, requestId: randomUUID() };
    return importing.mutateAsync({ text, requestId: lastSent.current.requestId });
  }

  return (
    <PastedListForm
      draftName={`inviteList:${developmentId}:${role}`}
      intro={intro}
      field={{ label: "Invite list", ...FIELDS[role] }}
      verb="Create"
      noun="invite"
      parse={parse}
      rowOf={({ name, email, unitRef, companyName }) => ({
        title: name ?? "No name",
        detail: joinDetails(unitRef ?? companyName, email),
      })}
      skipReasonOf={useSkipReason(developmentId, role)}
      actionIfNoneNew={role === "owner" ? "Save names and phones" : undefined}
      save={save}
      onSaved={(reply) => {
        toast(summaryOf(reply));
        onDone();
      }}
    />
  );
}
