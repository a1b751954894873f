// What the owner should look at now.

import { useNavigation } from "@react-navigation/native";
import { plural, t, term } from "handover-rules/language";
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
      title: t("Unfinished defect"),
      detail: joinDetails(about.detail, term(value.room), term(value.item), t("Not sent")),
      onPress: () => navigation.navigate("Lodge", about.route.params),
    })),
    asked.length > 0 && {
      icon: "help-circle",
      tone: "accent",
      title: plural(asked.length, "{count} question to answer", "{count} questions to answer"),
      detail: onlyAsked
        ? joinDetails(term(onlyAsked.room), term(onlyAsked.item))
        : t("These cases wait for you"),
      onPress: () =>
        onlyAsked
          ? navigation.navigate("Case", { id: onlyAsked.id })
          : openTab("Defects", { view: "toAnswer" }),
    },
    toConfirm > 0 && {
      icon: "check-square",
      tone: "accent",
      title: plural(toConfirm, "{count} repair to confirm", "{count} repairs to confirm"),
      detail: t("Compare before and after"),
      onPress: () => navigation.navigate("ToConfirm"),
    },
    refused.length > 0 && {
      icon: "alert-circle",
      tone: "danger",
      title: plural(refused.length, "{count} change not accepted", "{count} changes not accepted"),
      detail: t("See why, and what to do"),
      onPress: () => navigation.navigate("Unsent"),
    },
    waiting.length > 0 && {
      icon: "upload-cloud",
      tone: "warning",
      title: plural(
        waiting.length,
        "{count} change pending upload",
        "{count} changes pending upload",
      ),
      detail: t("Saved on this device until sent"),
      onPress: () => navigation.navigate("Unsent"),
    },
    overdue > 0 && {
      icon: "clock",
      tone: "danger",
      title: plural(overdue, "{count} defect overdue", "{count} defects overdue"),
      detail: t("Past the target date"),
      onPress: () => openTab("Defects", { view: "overdue" }),
    },
  ].filter(Boolean);
  if (needs.length === 0) return null;

  return (
    <Card flush title={t("For your attention")}>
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
