// One member's contact details, resetting their password, and ending their access.

import { useEndMembership } from "./useSetup";
import { Button, Dialog, ErrorNotice, Fact, Text, useConfirm, useToast } from "../shared";
import UnitLink from "../caseParts/UnitLink";
import ResetLinkMaker from "./ResetLinkMaker";
import { placeOfPerson } from "./setupWords";

const CONSEQUENCES = {
  owner: "They lose access to this unit at once. Its defects and bookings stay.",
  contractor:
    "They lose access at once. Their firm keeps its jobs. If they are its last worker, the unfinished ones come back to you to assign.",
  staff:
    "They lose access to this development at once, and every invite or reset link that they were shown stops working. What they did stays on record.",
};

export default function PersonModal({ person, timezone, onDismiss }) {
  const toast = useToast();
  const [confirm, confirmDialog] = useConfirm();
  const ending = useEndMembership();

  async function end() {
    const title = `End access for ${person.displayName}?`;
    if (
      !(await confirm({
        title,
        message: CONSEQUENCES[person.role],
        confirmTitle: "End access",
        danger: true,
      }))
    )
      return;
    ending.mutate(person.id, {
      onSuccess() {
        toast("Access ended");
        onDismiss();
      },
    });
  }

  return (
    <Dialog
      visible
      title={person.displayName}
      onDismiss={onDismiss}
      actions={
        <>
          <Button variant="text" title="End access" loading={ending.isPending} onPress={end} />
          <Button variant="grey" title="Done" onPress={onDismiss} />
        </>
      }
    >
      <UnitLink unitId={person.unitId} variant="strong" onLeave={onDismiss}>
        {placeOfPerson(person)}
      </UnitLink>
      <Fact label="Email">
        <Text selectable>{person.email}</Text>
      </Fact>
      <Fact label="Phone">
        <Text selectable>{person.phone ?? "Not given"}</Text>
      </Fact>
      {person.role !== "staff" && <ResetLinkMaker person={person} timezone={timezone} />}
      <ErrorNotice error={ending.error} />
      {confirmDialog}
    </Dialog>
  );
}
