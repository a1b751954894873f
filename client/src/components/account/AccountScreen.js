import { Screen, Text } from "../shared";
export default function AccountScreen() {
  return (
    <Screen>
      <Text>Account</Text>
    </Screen>
  );
}
