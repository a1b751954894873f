import { Screen, Text } from "../shared";
export default function SignInScreen() {
  return (
    <Screen>
      <Text>Sign in</Text>
    </Screen>
  );
}
