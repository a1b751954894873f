// What became of a list that the server has accepted.

import { useNavigation } from "@react-navigation/native";
import { plural, t } from "handover-rules/language";
import { useUser } from "../../../context/SessionContext";
import useOpenTab from "../../../hooks/useOpenTab";
import { Button, Card, Notice, Screen, Stack, Text } from "../../shared";

export default function LodgedList({ unit: { unitId, unitRef }, defects }) {
  const { role } = useUser();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const [first, last] = [defects[0].caseNumber, defects.at(-1).caseNumber];
  const bare = defects.filter(({ photos }) => photos.length === 0).length;

  return (
    <Screen>
      <Card>
        <Text variant="title" aria-live="polite">
          {plural(defects.length, "{count} defect lodged", "{count} defects lodged")}
        </Text>
        <Text tone="muted">
          {first === last
            ? t("Case {first} in {unit}", { first, unit: unitRef })
            : t("Cases {first} to {last} in {unit}", { first, last, unit: unitRef })}
        </Text>
      </Card>
      {bare > 0 && (
        <Notice tone="warning" icon="camera-off">
          {t("Cases with no photo are marked so ({count}). Open one to add a photo at any time.", {
            count: bare,
          })}
        </Notice>
      )}
      <Stack gap="sm">
        <Button
          title={t("See the defects")}
          onPress={() => (role === "staff" ? openTab("Cases", { unitId }) : openTab("Defects"))}
        />
        <Button variant="text" title={t("Finish")} onPress={() => navigation.goBack()} />
      </Stack>
    </Screen>
  );
}
