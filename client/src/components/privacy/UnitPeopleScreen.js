// The names and numbers, beside the owners' own, that are kept from a unit's contractors.

import { msg, t } from "handover-rules/language";
import { entriesIn, entriesProblem } from "handover-rules/unitPeople";
import { Fragment } from "react";
import { useUser } from "../../context/SessionContext";
import useForm from "../../hooks/useForm";
import {
  Button,
  Card,
  Divider,
  EmptyState,
  ErrorNotice,
  IconButton,
  ListRow,
  Notice,
  QueryState,
  Screen,
  TextField,
  useConfirm,
} from "../shared";
import useUnitPeople from "./useUnitPeople";

const ALREADY_HIDDEN = {
  owner: msg("Your own name, email and phone are hidden already."),
  staff: "The names, emails and phones of owners, past and present, are hidden already.",
};

function AddCard({ add }) {
  const form = useForm({
    initial: { typed: "" },
    check({ typed }) {
      const entries = entriesIn(typed);
      return {
        typed: entries.length > 0 ? entriesProblem(entries) : t("Enter a name or a number."),
      };
    },
    save: ({ typed }) => add.mutateAsync(entriesIn(typed)),
  });
  return (
    <Card>
      <TextField
        label={t("Names or phone numbers")}
        hint={t("Put a comma between them.")}
        autoCapitalize="words"
        autoCorrect={false}
        {...form.text("typed")}
      />
      <ErrorNotice error={form.error} />
      <Button icon="plus" title={t("Add")} loading={form.saving} onPress={form.submit} />
    </Card>
  );
}

function PeopleCard({ people, remove }) {
  const [confirm, confirmDialog] = useConfirm();
  async function ask({ id, entry }) {
    const message = t('Contractors may then read "{name}" in this unit\'s notes, old and new.', {
      name: entry,
    });
    if (await confirm({ title: t("Remove from the list?"), message, confirmTitle: t("Remove") })) {
      remove.mutate(id);
    }
  }

  if (people.length === 0) {
    return (
      <EmptyState icon="users" title={t("Nobody listed")} hint={t("Add a name or number above.")} />
    );
  }
  return (
    <>
      <ErrorNotice error={remove.error} />
      <Card flush>
        {people.map((person, at) => (
          <Fragment key={person.id}>
            {at > 0 && <Divider />}
            <ListRow
              title={person.entry}
              right={
                <IconButton
                  icon="trash-2"
                  label={t("Remove {name}", { name: person.entry })}
                  onPress={() => ask(person)}
                />
              }
            />
          </Fragment>
        ))}
      </Card>
      {confirmDialog}
    </>
  );
}

export default function UnitPeopleScreen({ route }) {
  const { role } = useUser();
  const { query, add, remove } = useUnitPeople(route.params.unitId);
  return (
    <Screen onRefresh={query.refetch}>
      <QueryState query={query}>
        {({ people }) => (
          <>
            <Notice icon="shield" title={t("Kept from contractors")}>
              {t(
                "List family, tenants, a helper, nicknames and Chinese names. They are hidden in every note about the unit, old and new.",
              )}{" "}
              {t(ALREADY_HIDDEN[role])}
            </Notice>
            <AddCard add={add} />
            <PeopleCard people={people} remove={remove} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
