// The way to Unsent work, with what it holds.

import { useNavigation } from "@react-navigation/native";
import { plural, t } from "handover-rules/language";
import { joinDetails } from "../../utils/words";
import { Card, ListRow } from "../shared";
import useUnfinished from "./useUnfinished";
import useUnsent from "./useUnsent";

export default function UnsentRow() {
  const navigation = useNavigation();
  const { waiting, refused } = useUnsent();
  const unsent = waiting.length + refused.length;
  const unfinished = useUnfinished().length;
  if (unsent + unfinished === 0) return null;
  return (
    <Card flush>
      <ListRow
        icon="upload-cloud"
        title={t("Unsent work")}
        detail={joinDetails(
          unsent > 0 && t("Not everything has been sent"),
          unfinished > 0 &&
            plural(unfinished, "{count} unfinished draft", "{count} unfinished drafts"),
        )}
        onPress={() => navigation.navigate("Unsent")}
      />
    </Card>
  );
}
