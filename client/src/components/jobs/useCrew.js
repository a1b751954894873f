// The contractor's firms and workmates, and what follows from them for each job.

import { useMemo } from "react";
import { t } from "handover-rules/language";
import { useUser } from "../../context/SessionContext";
import useFirms from "../../hooks/useFirms";

function crewOf(firms, userId) {
  const byId = new Map(firms.map((firm) => [firm.id, firm]));
  const firmOf = (job) => byId.get(job.firmId);
  const isOverseen = (job) => firmOf(job)?.own === false;
  const leads = ({ id }) => firms.some(({ parentId }) => parentId === id);

  /** The firms that a main contractor could pass this job among. */
  function firmsFor(job) {
    const main = isOverseen(job) ? byId.get(firmOf(job).parentId) : firmOf(job);
    if (!main || !leads(main)) return [];
    return firms.filter(({ id, parentId }) => id === main.id || parentId === main.id);
  }

  /** Who could be given this job, or nobody where the contractor works alone. */
  function workersFor(job) {
    const workers = firmOf(job)?.workers ?? [];
    return workers.length > 1 ? workers : [];
  }

  /** Whose job it is, as a chip, or null where that goes without saying. */
  function holderOf(job) {
    if (isOverseen(job)) return { label: firmOf(job).name, icon: "briefcase" };
    if (workersFor(job).length + firmsFor(job).length === 0) return null;
    if (job.contractorId === userId) return { label: t("Yours"), icon: "user", tone: "primary" };
    if (!job.contractorId) return { label: t("No worker"), icon: "user-plus", tone: "accent" };
    const worker = firmOf(job).workers.find(({ id }) => id === job.contractorId);
    return { label: worker?.displayName ?? t("A former worker"), icon: "user" };
  }

  return {
    userId,
    firms,
    isMain: firms.some(({ own }) => !own),
    isAlone: firms.every(({ own, workers }) => own && workers.length <= 1),
    isOverseen,
    firmsFor,
    workersFor,
    holderOf,
  };
}

export default function useCrew() {
  const { id } = useUser();
  const { data } = useFirms();
  return useMemo(() => crewOf(data ?? [], id), [data, id]);
}
