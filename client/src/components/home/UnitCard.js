// The owner's unit, how far its repairs have come, and the way to lodge another defect.

import { useNavigation } from "@react-navigation/native";
import { plural, t } from "handover-rules/language";
import { Button, Card, ProgressBar, Stack, Text } from "../shared";

export default function UnitCard({ membership: { unitId, unitRef }, counts }) {
  const navigation = useNavigation();
  const progress = plural(
    counts.all,
    "{closed} of {count} defect closed",
    "{closed} of {count} defects closed",
    { closed: counts.closed },
  );
  return (
    <Card>
      <Text variant="title">{unitRef}</Text>
      {counts.all > 0 && (
        <Stack gap="sm">
          <Text variant="strong">
            {plural(counts.open, "{count} open defect", "{count} open defects")}
          </Text>
          <ProgressBar tone="success" value={counts.closed / counts.all} label={progress} />
          <Text variant="small" tone="muted">
            {progress}
          </Text>
        </Stack>
      )}
      <Button
        icon="plus"
        title={t("Lodge a defect")}
        onPress={() => navigation.navigate("Lodge", { unitId })}
      />
    </Card>
  );
}
