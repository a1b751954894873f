// Where staff land while they have no development.

import { useUser } from "../../context/SessionContext";
import { EmptyState, Screen, Stack, Text } from "../shared";
import NewDevelopmentForm from "./NewDevelopmentForm";

export default function FirstDevelopmentScreen() {
  // An account that the first release stored does not say, until it is read again.
  if (useUser().mayCreateDevelopment === false) {
    return (
      <Screen>
        <EmptyState
          icon="lock"
          title="Your access has ended"
          hint="To come back, ask one of the development's staff for a new invite."
        />
      </Screen>
    );
  }
  return (
    <NewDevelopmentForm
      intro={
        <Stack gap="sm">
          <Text variant="title">Create your development</Text>
          <Text tone="muted">
            Name it here, then add its units and invite its owners. To join a development that is
            already set up, ask one of its staff to invite you.
          </Text>
        </Stack>
      }
    />
  );
}
