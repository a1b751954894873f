// The head of a sign-off record: who signed and when, and whether the server has it yet.

import { useNavigation } from "@react-navigation/native";
import { formatInstant } from "handover-rules/dates";
import { UNAPPLIED_LABELS } from "handover-rules/inspections";
import { StyleSheet } from "react-native";
import { t, term } from "handover-rules/language";
import { caseNameOf } from "../caseParts/caseWords";
import { colors } from "../../services/styles/tokens";
import UnitLink from "../caseParts/UnitLink";
import Photo from "../photos/Photo";
import { Button, Card, Fact, ListRow, Notice, Row } from "../shared";
import OutcomeChip from "./OutcomeChip";

const WORTH_SAYING_MS = 60_000;

function UnsentNotice({ refused }) {
  const navigation = useNavigation();
  if (!refused) {
    return (
      <Notice tone="warning" icon="upload-cloud" title={t("Saved, waiting to send")}>
        {t("It goes by itself once there is a connection. Its defects change when it arrives.")}
      </Notice>
    );
  }
  const action = { title: t("See what is unsent"), onPress: () => navigation.navigate("Unsent") };
  return (
    <Notice tone="danger" title={t("This sign-off was not accepted")} action={action}>
      {refused}
    </Notice>
  );
}

function Unapplied({ unapplied }) {
  const navigation = useNavigation();
  return (
    <>
      <Notice tone="warning" title={t("The defects had moved on when this arrived")}>
        {t("The record is as it was signed, but it did not sign the unit off.")}
      </Notice>
      <Card flush title={t("Left as they were")}>
        {unapplied.map(({ defectId: id, why, ...each }) => (
          <ListRow
            key={id}
            title={[caseNameOf(each), term(each.room), term(each.item)].join(", ")}
            detail={t(UNAPPLIED_LABELS[why])}
            onPress={why === "missing" ? undefined : () => navigation.navigate("Case", { id })}
          />
        ))}
      </Card>
    </>
  );
}

export default function SigningCard({ inspection }) {
  const navigation = useNavigation();
  const { unitId, signerName, signedAt, receivedAt, timezone, pending, unapplied } = inspection;
  return (
    <>
      {pending && <UnsentNotice refused={inspection.refused} />}
      <Card>
        <Row between wrap>
          <UnitLink unitId={unitId} variant="heading">
            {inspection.unitRef}
          </UnitLink>
          <Row>
            <OutcomeChip outcome={inspection.outcome} />
          </Row>
        </Row>
        {inspection.signature && (
          <Photo
            full
            contentFit="contain"
            photo={inspection.signature}
            label={t("Signature of {name}", { name: signerName })}
            style={styles.signature}
          />
        )}
        <Fact label={t("Signed by")}>{signerName}</Fact>
        <Fact label={t("Signed on")}>{formatInstant(signedAt, timezone)}</Fact>
        {Date.parse(receivedAt) - Date.parse(signedAt) > WORTH_SAYING_MS && (
          <Fact label={t("Received on")}>{formatInstant(receivedAt, timezone)}</Fact>
        )}
        {inspection.conductedByName ? (
          <Fact label={t("Inspected with")}>{inspection.conductedByName}</Fact>
        ) : null}
        {!pending && (
          <Button
            variant="grey"
            icon="file-text"
            title={t("Sign-off report")}
            onPress={() => navigation.navigate("Report", { unitId })}
          />
        )}
      </Card>
      {unapplied?.length > 0 && <Unapplied unapplied={unapplied} />}
    </>
  );
}

const styles = StyleSheet.create({
  signature: { width: "100%", height: 140, backgroundColor: colors.white },
});
