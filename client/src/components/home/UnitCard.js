// The owner's unit, how far its repairs have come, and the way to lodge another defect.

import { useNavigation } from "@react-navigation/native";
import { countOf } from "handover-rules/wording";
import { Button, Card, ProgressBar, Stack, Text } from "../shared";

export default function UnitCard({ membership: { unitId, unitRef }, counts }) {
  const navigation = useNavigation();
  const progress = `${counts.closed} of ${countOf(counts.all, "defect")} closed`;
  return (
    <Card>
      <Text variant="title">{unitRef}</Text>
      {counts.all > 0 && (
        <Stack gap="sm">
          <Text variant="strong">{countOf(counts.open, "open defect")}</Text>
          <ProgressBar tone="success" value={counts.closed / counts.all} label={progress} />
          <Text variant="small" tone="muted">
            {progress}
          </Text>
        </Stack>
      )}
      <Button
        icon="plus"
        title="Lodge a defect"
        onPress={() => navigation.navigate("Lodge", { unitId })}
      />
    </Card>
  );
}
