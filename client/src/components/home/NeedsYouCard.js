// What the owner should look at now.

import { useNavigation } from "@react-navigation/native";
import { countOf } from "handover-rules/wording";
import { StyleSheet, View } from "react-native";
import useOpenTab from "../../hooks/useOpenTab";
import useUnsent from "../outbox/useUnsent";
import { radius, tones } from "../../services/styles/tokens";
import { Card, Icon, ListRow } from "../shared";

function Mark({ icon, tone }) {
  return (
    <View style={[styles.mark, { backgroundColor: tones[tone].soft }]}>
      <Icon name={icon} size={18} color={tones[tone].text} />
    </View>
  );
}

export default function NeedsYouCard({ counts: { toConfirm, overdue } }) {
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const { waiting, refused } = useUnsent();
  const needs = [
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
        <ListRow key={icon} {...row} left={<Mark icon={icon} tone={tone} />} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ mark: { padding: 9, borderRadius: radius.md } });
