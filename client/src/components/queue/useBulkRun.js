// One action on many cases. They go a batch at a time, each under a request id that a retry keeps.

import { randomUUID } from "expo-crypto";
import { LIMITS } from "handover-rules/limits";
import { useEffect, useRef, useState } from "react";
import { useAccountData } from "../../context/AccountDataContext";
import ApiError from "../../services/api/ApiError";
import { moveCases } from "../../services/api/queue";
import { readBulkPlan, removeBulkPlan, writeBulkPlan } from "../../services/offline/bulkPlans";
import { isOnline } from "../../services/offline/connection";

const NEEDS_SERVER =
  "Several cases can only be changed together with a connection. What you entered is kept.";

function planOf(action, fields, ids) {
  const size = LIMITS.bulkDefects;
  const batches = Array.from({ length: Math.ceil(ids.length / size) }, (_, index) => ({
    requestId: randomUUID(),
    ids: ids.slice(index * size, (index + 1) * size),
  }));
  return { action, fields, batches, total: ids.length };
}

const runOf = (plan) => ({ plan, answered: 0, moved: 0, refused: [], phase: "stopped" });

// A single request is all or nothing, so only a longer plan can be left half done.
const isLong = ({ batches }) => batches.length > 1;

/**
 * `run` is null, or `{ plan, moved, refused, phase, error }` with a phase of "sending", "stopped"
 * or "finished". After a restart a plan goes again from its first batch, and the server answers
 * those that it has taken from its receipts.
 *
 * @param {boolean} options.resumes pick up a plan that an earlier launch left unfinished
 * @param {function} options.onAllMoved called in place of a "finished" run when none was refused
 */
export default function useBulkRun(developmentId, { resumes, onAllMoved }) {
  const { accountId } = useAccountData();
  const [run, setRun] = useState(null);
  const sending = useRef(null);

  useEffect(() => {
    if (resumes) {
      readBulkPlan(accountId, developmentId)
        .then((plan) => plan && setRun((current) => current ?? { ...runOf(plan), restored: true }))
        .catch(() => {});
    }
    return () => sending.current?.abort();
  }, [accountId, developmentId, resumes]);

  // A plan that outlives its run is harmless: going on with it changes nothing more.
  const forget = (plan) => isLong(plan) && removeBulkPlan(accountId, developmentId).catch(() => {});

  async function send(from) {
    if (sending.current) return;
    sending.current = new AbortController();
    const { action, fields, batches } = from.plan;
    let now = { ...from, phase: "sending", error: null, restored: false };
    try {
      for (const batch of batches.slice(from.answered)) {
        if (sending.current.signal.aborted) break;
        setRun(now);
        const { moved, refused } = await moveCases({ ...fields, ...batch, action });
        now = {
          ...now,
          answered: now.answered + 1,
          moved: now.moved + moved,
          refused: [...now.refused, ...refused],
        };
      }
    } catch (error) {
      now = { ...now, error };
    }
    sending.current = null;
    if (now.answered < batches.length) return setRun({ ...now, phase: "stopped" });

    await forget(now.plan);
    if (now.refused.length > 0) return setRun({ ...now, phase: "finished" });
    setRun(null);
    onAllMoved(now);
  }

  /** Resolves once the run is under way. */
  async function start(action, fields, ids) {
    if (!isOnline()) throw new ApiError(NEEDS_SERVER, { status: 0, code: "offline" });
    const plan = planOf(action, fields, ids);
    if (plan.total === 0) throw new Error("No case matches any more, so nothing was changed.");
    // A full device only loses the chance to go on after a restart.
    if (isLong(plan)) await writeBulkPlan(accountId, developmentId, plan).catch(() => {});
    send(runOf(plan));
  }

  return {
    run,
    start,
    resume: () => send(run),
    stop: () => sending.current?.abort(),
    end() {
      forget(run.plan);
      setRun(null);
    },
  };
}
