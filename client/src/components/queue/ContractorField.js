// Chooses the firm that gets one case or many, and perhaps its worker. Many can each go to their
// usual firm.

import { useFirmOptions, useUsualContractors } from "./useContractors";
import { USUAL } from "./staffActions";
import { ErrorNotice, Notice, Select } from "../shared";
import { holderOf } from "../caseParts/jobWords";

const EACH_USUAL = { value: USUAL, label: "Each category's usual contractor" };

/** The form holds `firmId` and `workerId`. */
export default function ContractorField({ site, defect, form }) {
  const firms = useFirmOptions(site.developmentId);
  const usual = useUsualContractors(site.developmentId).data;
  if (firms.data?.length === 0) {
    return (
      <Notice tone="warning" title="No contractors yet">
        Invite one under Setup. Work can be assigned to them once they have accepted.
      </Notice>
    );
  }

  const { firmId } = form.values;
  const choice = defect && usual?.choiceFor(defect);
  const usualHere = choice && `Usual contractor for ${choice.item ?? choice.category}`;
  const named = (firms.data ?? []).map((option) =>
    option.value === choice?.firmId ? { ...option, detail: usualHere } : option,
  );
  const workers = named.find(({ value }) => value === firmId)?.workers ?? [];

  function hint() {
    if (!defect) return "A case that already has a contractor is assigned afresh.";
    if (defect.contractorName) return `It is with ${holderOf(defect)} now.`;
    return choice && firmId === choice.firmId ? usualHere : undefined;
  }

  return (
    <>
      {!firms.data && <ErrorNotice error={firms.error} onRetry={firms.refetch} />}
      <Select
        label="Contractor"
        options={!defect && usual?.any ? [EACH_USUAL, ...named] : named}
        hint={hint()}
        {...form.choice("firmId")}
        onChange={(chosen) => form.edit({ firmId: chosen, workerId: null })}
      />
      {workers.length > 1 && (
        <Select
          label="Worker (optional)"
          clearLabel="Anyone in the firm"
          hint="Everyone in the firm sees the job either way."
          options={workers}
          {...form.choice("workerId")}
        />
      )}
    </>
  );
}
