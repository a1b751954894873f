// Who usually takes each category of defect, so that new cases can be assigned in one step.

import { COMMON_PROPERTY, SOMETHING_ELSE } from "handover-rules/defectTerms";
import { countOf } from "handover-rules/wording";
import useCaseCount from "./useCaseCount";
import useCatalogue from "../../hooks/useCatalogue";
import {
  useChooseUsualContractor,
  useContractorOptions,
  useUsualContractors,
} from "./useContractors";
import useOpenTab from "../../hooks/useOpenTab";
import { categoriesOf } from "../../utils/catalogueChoices";
import inDevelopment from "../setup/inDevelopment";
import { Button, Card, EmptyState, QueryState, Screen, Select, Text, useToast } from "../shared";

const UNASSIGNED = { status: "lodged" };

function CategoryField({ developmentId, category, contractorId, options }) {
  const toast = useToast();
  const { mutate, isPending, variables, error } = useChooseUsualContractor(developmentId, category);
  return (
    <Select
      label={category}
      clearLabel="No usual contractor"
      options={options}
      value={isPending ? variables : contractorId}
      error={error && `Not saved. ${error.message}`}
      onChange={(choice) => mutate(choice, { onSuccess: () => toast(`${category} saved`) })}
    />
  );
}

function UsualContractorsScreen({ site: { developmentId }, navigation }) {
  const openTab = useOpenTab();
  const contractors = useContractorOptions(developmentId);
  const usual = useUsualContractors(developmentId);
  const catalogue = useCatalogue(developmentId);
  const unassigned = useCaseCount({ developmentId, ...UNASSIGNED }).data;

  const missing = [contractors, usual, catalogue].find((query) => !query.data);
  if (missing) {
    return (
      <Screen>
        <QueryState query={missing}>{() => null}</QueryState>
      </Screen>
    );
  }
  if (contractors.data.length === 0) {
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

  const categories = new Set([
    ...categoriesOf(catalogue.data),
    ...usual.data.keys(),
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
        each goes to the right trade. Nothing is assigned until you do.
      </Text>
      <Card>
        {[...categories].map((category) => (
          <CategoryField
            key={category}
            developmentId={developmentId}
            category={category}
            contractorId={usual.data.get(category)}
            options={contractors.data}
          />
        ))}
      </Card>
    </Screen>
  );
}

export default inDevelopment(UsualContractorsScreen);
