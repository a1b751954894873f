// Chooses the firm for a new case. Firms keep their order, so that each keeps its key.

import { useState } from "react";
import { matching } from "../../utils/matching";
import { Dialog, Notice, QueryState, SearchField } from "../shared";
import NumberedChoices from "./NumberedChoices";

const SEARCH_FROM = 10;

export default function FirmDialog({ defect, firms, ready, onChoose, onDismiss }) {
  const [search, setSearch] = useState("");
  const found = matching(firms.data ?? [], search, ({ label }) => label);
  const choices = found.map((firm) => ({
    title: firm.label,
    detail: firm.value === ready?.firm.value ? ready.why : undefined,
    onPress: () => onChoose(firm),
  }));
  return (
    <Dialog visible dismissOutside title={`Assign case ${defect.caseNumber}`} onDismiss={onDismiss}>
      {firms.data?.length >= SEARCH_FROM && (
        <SearchField
          label="Search"
          value={search}
          onChangeText={setSearch}
          onSubmitEditing={() => search && choices[0]?.onPress()}
        />
      )}
      <QueryState query={firms}>
        {({ length }) =>
          length > 0 ? (
            <NumberedChoices choices={choices} />
          ) : (
            <Notice tone="warning" title="No contractors yet">
              Invite one under Setup. Work can be assigned to them once they have accepted.
            </Notice>
          )
        }
      </QueryState>
    </Dialog>
  );
}
