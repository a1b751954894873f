// Takes staff actions: on one case through the outbox, and on many as a bulk run.
// The caller renders `dialogs`, and `notice` if it can be left with a run unfinished.

import { useIsFocused, useNavigation } from "@react-navigation/native";
import { countOf } from "handover-rules/wording";
import { useState } from "react";
import useBulkRun from "./useBulkRun";
import { useFirmOptions, useUsualContractors } from "./useContractors";
import useDebounced from "../../hooks/useDebounced";
import useHolidays from "../../hooks/useHolidays";
import useOutbox from "../../hooks/useOutbox";
import { WAITING_TO_SEND } from "../../utils/words";
import { STAFF_ACTIONS } from "./staffActions";
import { Notice, useToast } from "../shared";
import ActionModal from "./ActionModal";
import BulkRunModal from "./BulkRunModal";

/**
 * @param {object} site `{ developmentId, timezone }`
 * @param {boolean} [options.resumes] offer to finish a run that a restart cut short
 * @param {function} [options.onTaken] called once an action is sent, queued or under way
 */
export default function useCaseActions(site, { resumes, onTaken } = {}) {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const toast = useToast();
  const { move } = useOutbox();
  const [asked, setAsked] = useState(null);
  const [runHidden, setRunHidden] = useState(false);
  // The progress dialog waits until the form has gone: a quick run then shows none, and iOS is
  // not asked to present one dialog while it dismisses another.
  const formJustShown = useDebounced(asked);
  const bulk = useBulkRun(site.developmentId, {
    resumes,
    onAllMoved: ({ plan, moved }) =>
      toast(STAFF_ACTIONS[plan.action].result(countOf(moved, "case"))),
  });

  // Read ahead, so that the dialogs have their choices without a connection.
  useFirmOptions(site.developmentId);
  useUsualContractors(site.developmentId);
  useHolidays(site.developmentId);

  /** `cases` is `{ defect }`, or `{ ids }` with their `rows` if those are loaded. */
  function begin(action, cases) {
    if (bulk.run && !cases.defect) setRunHidden(false);
    else if (action === "correct" && cases.defect)
      navigation.navigate("Correct", { id: cases.defect.id });
    else setAsked({ action, cases });
  }

  async function send(cases, fields, shown) {
    const { action } = asked;
    if (!cases.defect) {
      setRunHidden(false);
      if (!bulk.run) return bulk.start(action, fields, cases.ids);
      throw new Error(
        "An earlier action on several cases is unfinished. Deal with that one first.",
      );
    }
    const sent = await move(cases.defect, action, fields, { shown, wait: true });
    toast(sent ? STAFF_ACTIONS[action].result(`case ${cases.defect.caseNumber}`) : WAITING_TO_SEND);
  }

  function onSent() {
    setAsked(null);
    onTaken?.();
  }

  const dialogs = asked ? (
    <ActionModal
      {...asked}
      site={site}
      send={send}
      onSent={onSent}
      onDismiss={() => setAsked(null)}
    />
  ) : (
    bulk.run &&
    focused &&
    !formJustShown &&
    !runHidden && (
      <BulkRunModal
        bulk={bulk}
        onHide={() => setRunHidden(true)}
        onOpenCase={(id) => navigation.push("Case", { id })}
      />
    )
  );

  const notice = bulk.run && runHidden && (
    <Notice tone="warning" action={{ title: "Review", onPress: () => setRunHidden(false) }}>
      {`Unfinished: ${STAFF_ACTIONS[bulk.run.plan.action].heading(countOf(bulk.run.plan.total, "case"))}`}
    </Notice>
  );

  return { begin, dialogs, notice };
}
