// A signed inspection, exactly as it was signed.

import { formatInstant } from "handover-rules/dates";
import { markLabel } from "handover-rules/inspections";
import { StyleSheet } from "react-native";
import { useInspection } from "../../hooks/bookingQueries";
import { colors } from "../../services/styles/tokens";
import Photo from "../photos/Photo";
import {
  Button,
  Card,
  Chip,
  EmptyState,
  Fact,
  PagedList,
  Screen,
  Text,
  hasShowableData,
} from "../shared";
import { areaRows, rowType } from "./areaRows";
import DefectSummary from "./DefectSummary";
import OutcomeChip from "./OutcomeChip";

function Signing({ inspection, onReport }) {
  return (
    <Card title={inspection.unitRef} action={<OutcomeChip outcome={inspection.outcome} />}>
      <Photo
        full
        contentFit="contain"
        photo={inspection.signature}
        label={`Signature of ${inspection.signerName}`}
        style={styles.signature}
      />
      <Fact label="Signed by">{inspection.signerName}</Fact>
      <Fact label="Signed on">{formatInstant(inspection.signedAt, inspection.timezone)}</Fact>
      {inspection.conductedByName ? (
        <Fact label="Inspected with">{inspection.conductedByName}</Fact>
      ) : null}
      <Button variant="grey" icon="file-text" title="Sign-off report" onPress={onReport} />
    </Card>
  );
}

function SignedItem({ item }) {
  return (
    <Card>
      <DefectSummary
        defect={item}
        chip={<Chip label={markLabel(item)} tone={item.accepted ? "success" : "warning"} />}
      />
      {item.note ? <Fact label="Still to do">{item.note}</Fact> : null}
    </Card>
  );
}

export default function SignOffScreen({ route, navigation }) {
  const query = useInspection(route.params.id);
  const inspection = hasShowableData(query) && query.data;
  const items = inspection ? inspection.items.map((item) => ({ ...item, id: item.defectId })) : [];
  return (
    <Screen scroll={false}>
      <PagedList
        query={query}
        items={areaRows(items)}
        getItemType={rowType}
        header={
          inspection && (
            <Signing
              inspection={inspection}
              onReport={() => navigation.navigate("Report", { unitId: inspection.unitId })}
            />
          )
        }
        empty={<EmptyState icon="check-circle" title="No defects had been lodged" />}
        renderItem={({ item }) =>
          item.heading ? <Text variant="heading">{item.heading}</Text> : <SignedItem item={item} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  signature: { width: "100%", height: 140, backgroundColor: colors.white },
});
