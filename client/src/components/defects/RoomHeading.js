// The room that heads its defects in the list, with their counts.

import { StyleSheet } from "react-native";
import { plural, t, term } from "handover-rules/language";
import { spacing } from "../../services/styles/tokens";
import { countsOf } from "./defectViews";
import { joinDetails } from "../../utils/words";
import { Row, Text } from "../shared";

export default function RoomHeading({ area, defects, today }) {
  const { all, open, overdue } = countsOf(defects, today);
  const counts = [
    plural(all, "{count} defect", "{count} defects"),
    open > 0 && open < all && t("{count} open", { count: open }),
    overdue > 0 && t("{count} overdue", { count: overdue }),
  ];
  return (
    <Row wrap between style={styles.heading}>
      <Text variant="heading" style={styles.shrink}>
        {term(area)}
      </Text>
      <Text variant="small" tone="muted" style={styles.shrink}>
        {joinDetails(...counts)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm },
  shrink: { flexShrink: 1 },
});
