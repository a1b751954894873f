// The way out of an invite or a reset: back to sign-in, or to the app when signed in.

import { useNavigation } from "@react-navigation/native";
import { useUser } from "../../context/SessionContext";
import { Button } from "../shared";

export default function LeaveButton() {
  const navigation = useNavigation();
  const title = useUser() ? "Back to the app" : "Back to sign in";
  return <Button variant="text" title={title} onPress={() => navigation.popToTop()} />;
}
