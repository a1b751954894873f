// Who usually takes each category or item, so that new cases are assigned in one step or in none.

import { COMMON_PROPERTY, SOMETHING_ELSE } from "handover-rules/defectTerms";
import { countOf } from "handover-rules/wording";
import { useState } from "react";
import useCaseCount from "./useCaseCount";
import useCatalogue from "../../hooks/useCatalogue";
import {
  useAssigningAtLodgement,
  useChooseUsualFirm,
  useFirmOptions,
  useUsualContractors,
} from "./useContractors";
import useOpenTab from "../../hooks/useOpenTab";
import { categoriesOf } from "../../utils/catalogueChoices";
import { joinDetails } from "../../utils/words";
import inDevelopment from "../setup/inDevelopment";
import {
  Button,
  Card,
  Checkbox,
  EmptyState,
  ErrorNotice,
  ListRow,
  QueryState,
  Screen,
  Select,
  Text,
  useToast,
} from "../shared";
import UsualItemModal from "./UsualItemModal";

const UNASSIGNED = { status: "lodged" };

function CategoryField({ developmentId, category, choice, options }) {
  const toast = useToast();
  const { mutate, isPending, variables, error } = useChooseUsualFirm(developmentId);
  const workers = options.find(({ value }) => value === choice?.firmId)?.workers ?? [];
  const worker = workers.length > 1 && workers.find(({ value }) => value === choice.contractorId);
  return (
    <Select
      label={category}
      clearLabel="No usual contractor"
      options={options}
      value={isPending ? variables.firmId : choice?.firmId}
      hint={worker ? `Jobs name ${worker.label}. Choose the firm again to name nobody.` : undefined}
      error={error && `Not saved. ${error.message}`}
      onChange={(firmId) =>
        mutate({ category, firmId }, { onSuccess: () => toast(`${category} saved`) })
      }
    />
  );
}

function ItemsCard({ choices, firms, ...shared }) {
  const [editing, setEditing] = useState(null);
  const add = (
    <Button compact variant="text" icon="plus" title="Add item" onPress={() => setEditing({})} />
  );
  return (
    <Card flush title="Items with their own contractor" action={add}>
      {choices.length === 0 && (
        <ListRow title="None yet" detail="For a category that takes several trades." />
      )}
      {choices.map((choice) => (
        <ListRow
          key={`${choice.category}\n${choice.item}`}
          title={choice.item}
          detail={joinDetails(
            choice.category,
            firms.find(({ value }) => value === choice.firmId)?.label,
          )}
          onPress={() => setEditing({ choice })}
        />
      ))}
      {editing && (
        <UsualItemModal {...shared} {...editing} firms={firms} onDismiss={() => setEditing(null)} />
      )}
    </Card>
  );
}

function AtLodgementCard({ developmentId, on, turnedOnBy }) {
  const { mutate, isPending, variables, error } = useAssigningAtLodgement(developmentId);
  return (
    <Card>
      <Checkbox
        label="Assign each defect as it is lodged"
        checked={isPending ? variables : on}
        disabled={isPending}
        onChange={mutate}
      />
      <Text variant="small" tone="muted">
        {on
          ? `Each new defect goes to its usual contractor at once, recorded as assigned by ${turnedOnBy}. Its owner can then no longer withdraw it.`
          : "While this is off, nothing is assigned until you do. With it on, nobody looks at a defect before its contractor does, and its owner cannot withdraw it."}
      </Text>
      <ErrorNotice error={error} />
    </Card>
  );
}

function UsualContractorsScreen({ site: { developmentId }, navigation }) {
  const openTab = useOpenTab();
  const firms = useFirmOptions(developmentId);
  const usual = useUsualContractors(developmentId);
  const catalogue = useCatalogue(developmentId);
  const unassigned = useCaseCount({ developmentId, ...UNASSIGNED }).data;

  const missing = [firms, usual, catalogue].find((query) => !query.data);
  if (missing) {
    return (
      <Screen>
        <QueryState query={missing}>{() => null}</QueryState>
      </Screen>
    );
  }
  if (firms.data.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="tool"
          title="No contractors yet"
          hint="They can be chosen here once they have accepted an invite."
          action={{
            title: "Invite a contractor",
            onPress: () => navigation.navigate("NewInvite", { role: "contractor" }),
          }}
        />
      </Screen>
    );
  }

  const { byCategory, byItem, atLodgement, choiceFor } = usual.data;
  const categories = new Set([
    ...categoriesOf(catalogue.data),
    ...categoriesOf(byCategory),
    SOMETHING_ELSE,
    COMMON_PROPERTY,
  ]);
  return (
    <Screen
      footer={
        unassigned > 0 && (
          <Button
            title={`Show ${countOf(unassigned, "case")} to assign`}
            onPress={() => openTab("Cases", UNASSIGNED)}
          />
        )
      }
    >
      <Text tone="muted">
        Choose who takes each category. You can then assign any number of cases in one step, and
        each goes to the right trade.
      </Text>
      <Card>
        {[...categories].map((category) => (
          <CategoryField
            key={category}
            developmentId={developmentId}
            category={category}
            choice={choiceFor({ category })}
            options={firms.data}
          />
        ))}
      </Card>
      <ItemsCard
        developmentId={developmentId}
        catalogue={catalogue.data}
        firms={firms.data}
        choices={byItem}
      />
      <AtLodgementCard developmentId={developmentId} {...atLodgement} />
    </Screen>
  );
}

export default inDevelopment(UsualContractorsScreen);
