// The room that heads its defects in the list, with their counts.

import { countOf } from "handover-rules/wording";
import { StyleSheet } from "react-native";
import { spacing } from "../../services/styles/tokens";
import { countsOf } from "./defectViews";
import { joinDetails } from "../../utils/words";
import { Row, Text } from "../shared";

export default function RoomHeading({ area, defects, today }) {
  const { all, open, overdue } = countsOf(defects, today);
  const counts = [
    countOf(all, "defect"),
    open > 0 && open < all && `${open} open`,
    overdue > 0 && `${overdue} overdue`,
  ];
  return (
    <Row wrap between style={styles.heading}>
      <Text variant="heading" style={styles.shrink}>
        {area}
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
