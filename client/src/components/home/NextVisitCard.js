// When a contractor next comes, and for what. They cannot phone, so this is how the owner learns.

import { useNavigation } from "@react-navigation/native";
import { dayOf, formatInstant } from "handover-rules/dates";
import { plural, t, term } from "handover-rules/language";
import { hasKeyAtOffice } from "handover-rules/unitAccess";
import { hasPassed, visitsOf } from "handover-rules/visits";
import { StyleSheet } from "react-native";
import { useNow } from "../../hooks/useToday";
import { spacing } from "../../services/styles/tokens";
import { titleOf } from "../caseParts/jobWords";
import Photo from "../photos/Photo";
import { Card, Chip, ListRow, Stack, Text } from "../shared";
import AgreedVisitActions from "../visits/AgreedVisitActions";
import useUnitAccess from "../visits/useUnitAccess";

const MOST_SHOWN = 3;

export default function NextVisitCard({ unitId, defects, today }) {
  const navigation = useNavigation();
  const now = useNow();
  const { data: unit = {} } = useUnitAccess(unitId).query;
  const next = visitsOf(defects).find((visit) => !hasPassed(visit, now));
  if (!next) return null;

  const { visitAt, defects: visited } = next;
  const [{ timezone }] = visited;
  const rooms = [...new Set(visited.map(({ room }) => term(room)))].join(", ");
  const isToday = dayOf(visitAt, timezone) === today;
  return (
    <Card
      flush
      title={t("Next contractor visit")}
      action={isToday && <Chip label={t("Today")} tone="accent" />}
    >
      <Stack gap="sm" style={styles.when}>
        <Text variant="strong">{formatInstant(visitAt, timezone, "dddd D MMMM, h:mm a")}</Text>
        <Text variant="small" tone="muted">
          {plural(
            visited.length,
            "For {count} defect ({rooms}).",
            "For {count} defects ({rooms}).",
            { rooms },
          )}{" "}
          {hasKeyAtOffice(unit)
            ? t("They can use the key at the office.")
            : t("Someone needs to be home.")}
        </Text>
        <AgreedVisitActions defect={visited.find((each) => each.speaksForUnit) ?? visited[0]} />
      </Stack>
      {visited.slice(0, MOST_SHOWN).map((defect) => (
        <ListRow
          key={defect.id}
          left={<Photo photo={defect.photos[0]} size={44} />}
          title={titleOf(defect)}
          detail={term(defect.room)}
          onPress={() => navigation.navigate("Case", { id: defect.id })}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  when: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
