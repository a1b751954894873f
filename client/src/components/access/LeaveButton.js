// The way out of an invite or a reset: back to sign-in, or to the app when signed in.

import { useNavigation } from "@react-navigation/native";
import { t } from "handover-rules/language";
import { useUser } from "../../context/SessionContext";
import { Button } from "../shared";

export default function LeaveButton() {
  const navigation = useNavigation();
  const title = useUser() ? t("Back to the app") : t("Back to sign in");
  return <Button variant="text" title={title} onPress={() => navigation.popToTop()} />;
}
