// The path from a new development to its first bookings. It goes away once each step is done.

import { useNavigation } from "@react-navigation/native";
import { countOf } from "handover-rules/wording";
import { useInvites, useMembers } from "./useSetup";
import { useTemplates } from "../../hooks/bookingQueries";
import useUnits from "../../hooks/useUnits";
import { Button, Card, ChecklistRow, Stack } from "../shared";

export default function FirstStepsCard({ developmentId }) {
  const navigation = useNavigation();
  const units = useUnits(developmentId).data;
  const invites = useInvites(developmentId).data?.invites;
  const members = useMembers(developmentId).data;
  const templates = useTemplates(developmentId).data;
  if (!units || !invites || !members || !templates) return null;

  const inviting = (role, title) => ({
    title,
    done: [...invites, ...members].some((person) => person.role === role),
    onPress: () => navigation.navigate("NewInvite", { role }),
  });
  const steps = [
    { title: "Create the development", done: true },
    {
      title: units.length > 0 ? `Add units (${countOf(units.length, "unit")})` : "Add units",
      done: units.length > 0,
      onPress: () => navigation.navigate("AddUnits"),
    },
    inviting("owner", "Invite owners"),
    inviting("contractor", "Invite contractors"),
    {
      title: "Open times for key collection",
      // A development that hands over keys without bookings needs none.
      done:
        templates.length > 0 || units.some(({ handoverStatus }) => handoverStatus !== "pending"),
      onPress: () => navigation.navigate("SlotTemplates"),
    },
  ];
  const next = steps.find(({ done }) => !done);
  if (!next) return null;

  return (
    <Card title="Getting started">
      <Stack role="list">
        {steps.map(({ title, done }) => (
          <ChecklistRow key={title} role="listitem" title={title} done={done} />
        ))}
      </Stack>
      <Button title={next.title} onPress={next.onPress} />
    </Card>
  );
}
