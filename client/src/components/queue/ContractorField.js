// Chooses who gets one case or many. Many can each go to their category's usual contractor.

import { useContractorOptions, useUsualContractors } from "./useContractors";
import { USUAL } from "./staffActions";
import { ErrorNotice, Notice, Select } from "../shared";

const EACH_USUAL = { value: USUAL, label: "Each category's usual contractor" };

export default function ContractorField({ site, defect, ...field }) {
  const contractors = useContractorOptions(site.developmentId);
  const usual = useUsualContractors(site.developmentId).data;
  if (contractors.data?.length === 0) {
    return (
      <Notice tone="warning" title="No contractors yet">
        Invite one under Setup. Work can be assigned to them once they have accepted.
      </Notice>
    );
  }

  const usualId = defect && usual?.get(defect.category);
  const usualHere = defect && `Usual contractor for ${defect.category}`;
  const named = (contractors.data ?? []).map((option) =>
    option.value === usualId ? { ...option, detail: usualHere } : option,
  );

  function hint() {
    if (!defect) return "A case that already has a contractor is assigned afresh.";
    if (defect.contractorName) return `It is with ${defect.contractorName} now.`;
    return usualId && field.value === usualId ? usualHere : undefined;
  }

  return (
    <>
      {!contractors.data && <ErrorNotice error={contractors.error} onRetry={contractors.refetch} />}
      <Select
        label="Contractor"
        options={!defect && usual?.size ? [EACH_USUAL, ...named] : named}
        hint={hint()}
        {...field}
      />
    </>
  );
}
