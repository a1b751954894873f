// The path from a new development to its first invites. It goes away once each step is done.

import { useNavigation } from "@react-navigation/native";
import { countOf } from "handover-rules/wording";
import { StyleSheet } from "react-native";
import { useInvites, useMembers } from "../../hooks/useSetup";
import useUnits from "../../hooks/useUnits";
import { colors } from "../../services/styles/tokens";
import { Button, Card, Icon, Row, Stack, Text } from "../shared";

function Step({ done, children }) {
  return (
    <Row gap="md" accessible aria-label={`${children}: ${done ? "done" : "to do"}`} role="listitem">
      <Icon
        name={done ? "check-circle" : "circle"}
        color={done ? colors.success[700] : colors.slate[500]}
      />
      <Text tone={done ? "muted" : undefined} style={styles.words}>
        {children}
      </Text>
    </Row>
  );
}

export default function FirstStepsCard({ developmentId }) {
  const navigation = useNavigation();
  const units = useUnits(developmentId).data;
  const invites = useInvites(developmentId).data?.invites;
  const members = useMembers(developmentId).data;
  if (!units || !invites || !members) return null;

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
  ];
  const next = steps.find(({ done }) => !done);
  if (!next) return null;

  return (
    <Card title="Getting started">
      <Stack role="list">
        {steps.map(({ title, done }) => (
          <Step key={title} done={done}>
            {title}
          </Step>
        ))}
      </Stack>
      <Button title={next.title} onPress={next.onPress} />
    </Card>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
