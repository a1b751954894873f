// The form of a staff action. What is entered is kept until it has been sent or queued.

import { useMutation } from "@tanstack/react-query";
import { dayOf, timeOf } from "handover-rules/dates";
import { useState } from "react";
import { sameVisitFilters, STAFF_ACTIONS, USUAL } from "./staffActions";
import useCaseCount from "./useCaseCount";
import { useContractorOptions, useUsualContractors } from "./useContractors";
import useDraft from "../../hooks/useDraft";
import useIsOnline from "../../hooks/useIsOnline";
import useToday from "../../hooks/useToday";

const NOTHING = {};

function suggestions(defect, usual, timezone) {
  if (!defect) return { contractorId: usual?.size ? USUAL : null };
  const { category, contractorId, visitAt } = defect;
  return {
    contractorId: contractorId ? null : usual?.get(category),
    ...(visitAt && { day: dayOf(visitAt, timezone), time: timeOf(visitAt, timezone) }),
    wholeUnit: true,
  };
}

/** How many jobs one visit could cover, or 0 while they cannot be changed together. */
function useJobsInUnit(action, defect) {
  const online = useIsOnline();
  const enabled = action === "setVisit" && online && Boolean(defect?.unitId) && !defect.pending;
  const filters = enabled ? sameVisitFilters(defect) : NOTHING;
  const {
    data = 0,
    isError,
    isLoading,
  } = useCaseCount(filters, { enabled, meta: { persist: false } });
  return { jobsInUnit: enabled && !isError ? data : 0, counting: isLoading };
}

/**
 * @param {object} options.cases `{ defect }`, `{ rows, count }` or `{ filters, except, count }`
 * @param {function} options.send takes the cases, the request's fields and what to show meanwhile
 */
export default function useActionForm({ action, cases, site, send, onSent }) {
  const { developmentId, timezone } = site;
  const { defect } = cases;
  const { problems, request } = STAFF_ACTIONS[action];
  const clock = { timezone, today: useToday(timezone) };
  const contractors = useContractorOptions(developmentId).data;
  const usual = useUsualContractors(developmentId).data;
  const { jobsInUnit, counting } = useJobsInUnit(action, defect);
  const draftName = `${action}:${defect?.id ?? developmentId}`;
  const { draft, setDraft, clearDraft, ready } = useDraft(draftName, NOTHING);
  const [tried, setTried] = useState(false);

  const form = { ...suggestions(defect, usual, timezone), ...draft };
  const errors = problems(form, clock);

  const submission = useMutation({
    mutationFn() {
      const fields = request(form, clock);
      const contractorName = contractors?.find(({ value }) => value === fields.contractorId)?.label;
      const wholeUnit = jobsInUnit > 1 && form.wholeUnit;
      const subject = wholeUnit ? { filters: sameVisitFilters(defect) } : cases;
      return send(subject, fields, contractorName && { contractorName });
    },
    onSuccess() {
      onSent();
      clearDraft();
    },
  });

  return {
    ready: ready && !counting,
    sending: submission.isPending,
    failure: submission.error,
    fields: {
      form,
      jobsInUnit,
      errors: tried ? errors : NOTHING,
      onChange: (changes) => setDraft((current) => ({ ...current, ...changes })),
    },
    submit() {
      setTried(true);
      if (!Object.values(errors).some(Boolean)) submission.mutate();
    },
  };
}
