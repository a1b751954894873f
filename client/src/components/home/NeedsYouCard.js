// What the owner should look at now.

import { useNavigation } from "@react-navigation/native";
import { countOf } from "handover-rules/wording";
import useOpenTab from "../../hooks/useOpenTab";
import { joinDetails } from "../../utils/words";
import { isToAnswer } from "../defects/defectViews";
import useUnfinished from "../outbox/useUnfinished";
import useUnsent from "../outbox/useUnsent";
import { tones } from "../../services/styles/tokens";
import { Card, IconTile, ListRow } from "../shared";

export default function NeedsYouCard({ defects, counts: { toConfirm, overdue } }) {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { waiting, refused } = useUnsent();
  const unlodged = useUnfinished().filter(({ about }) => about.route?.name === "Lodge");
  const asked = defects.filter(isToAnswer);
  const onlyAsked = asked.length === 1 && asked[0];
  const needs = [
    ...unlodged.map(({ value, about }) => ({
      icon: "edit-3",
      tone: "warning",
      title: "Unfinished defect",
      detail: joinDetails(about.detail, value.room, value.item, "Not sent"),
      onPress: () => navigation.navigate("Lodge", about.route.params),
    })),
    asked.length > 0 && {
      icon: "help-circle",
      tone: "accent",
      title: `${countOf(asked.length, "question")} to answer`,
      detail: onlyAsked ? joinDetails(onlyAsked.room, onlyAsked.item) : "These cases wait for you",
      onPress: () =>
        onlyAsked
          ? navigation.navigate("Case", { id: onlyAsked.id })
          : openTab("Defects", { view: "toAnswer" }),
    },
    toConfirm > 0 && {
      icon: "check-square",
      tone: "accent",
      title: `${countOf(toConfirm, "repair")} to confirm`,
      detail: "Compare before and after",
      onPress: () => navigation.navigate("ToConfirm"),
    },
    refused.length > 0 && {
      icon: "alert-circle",
      tone: "danger",
      title: `${countOf(refused.length, "change")} not accepted`,
      detail: "See why, and what to do",
      onPress: () => navigation.navigate("Unsent"),
    },
    waiting.length > 0 && {
      icon: "upload-cloud",
      tone: "warning",
      title: `${countOf(waiting.length, "change")} pending upload`,
      detail: "Saved on this device until sent",
      onPress: () => navigation.navigate("Unsent"),
    },
    overdue > 0 && {
      icon: "clock",
      tone: "danger",
      title: `${countOf(overdue, "defect")} overdue`,
      detail: "Past the target date",
      onPress: () => openTab("Defects", { view: "overdue" }),
    },
  ].filter(Boolean);
  if (needs.length === 0) return null;

  return (
    <Card flush title="For your attention">
      {needs.map(({ icon, tone, ...row }) => (
        <ListRow
          key={row.title + row.detail}
          {...row}
          left={<IconTile icon={icon} color={tones[tone].text} ground={tones[tone].soft} />}
        />
      ))}
    </Card>
  );
}
