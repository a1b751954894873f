// Where staff land while they have no development.

import { Stack, Text } from "../shared";
import NewDevelopmentForm from "./NewDevelopmentForm";

export default function FirstDevelopmentScreen() {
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
