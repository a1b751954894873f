// What became of a list that the server has accepted.

import { useNavigation } from "@react-navigation/native";
import { countOf } from "handover-rules/wording";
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
        <Text
          variant="title"
          aria-live="polite"
        >{`${countOf(defects.length, "defect")} lodged`}</Text>
        <Text tone="muted">
          {first === last
            ? `Case ${first} in ${unitRef}`
            : `Cases ${first} to ${last} in ${unitRef}`}
        </Text>
      </Card>
      {bare > 0 && (
        <Notice tone="warning" icon="camera-off">
          {`Cases with no photo are marked so (${bare}). Open one to add a photo at any time.`}
        </Notice>
      )}
      <Stack gap="sm">
        <Button
          title="See the defects"
          onPress={() => (role === "staff" ? openTab("Cases", { unitId }) : openTab("Defects"))}
        />
        <Button variant="text" title="Finish" onPress={() => navigation.goBack()} />
      </Stack>
    </Screen>
  );
}
