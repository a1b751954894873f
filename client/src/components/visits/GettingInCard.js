// How a contractor gets into a job's unit, and the way to offer its owner times.

import { t } from "handover-rules/language";
import { hasKeyAtOffice } from "handover-rules/unitAccess";
import { useState } from "react";
import { useNow } from "../../hooks/useToday";
import { Button, Card, Text } from "../shared";
import { arrangementOf, timeOf } from "./arrangements";
import OfferModal from "./OfferModal";
import ProposalNotice from "./ProposalNotice";

/** `others` are what else is to do in the unit. */
export default function GettingInCard({ job, others }) {
  const now = useNow();
  const [offering, setOffering] = useState(false);
  if (!job.unitRef) return null;

  const arrangement = arrangementOf(
    [job, ...others.filter(({ firmId }) => firmId === job.firmId)],
    now,
  );
  const { lead, times, wanted, visitAt } = arrangement;
  const hasKey = hasKeyAtOffice(job);
  const isTheirMove = Boolean(wanted) || !(hasKey || visitAt || times.length > 0);
  return (
    <Card title={t("Getting in")}>
      {visitAt ? (
        <Text variant="strong">{t("Visit set for {time}", { time: timeOf(visitAt, lead) })}</Text>
      ) : null}
      <Text variant="small" tone="muted">
        {hasKey
          ? t("Collect the key from the handover office. You need no appointment.")
          : t("The owner lets you in at a time that you agree here.")}
      </Text>
      <ProposalNotice arrangement={arrangement} />
      <Button
        variant={isTheirMove ? "primary" : "grey"}
        icon="calendar"
        title={visitAt || times.length > 0 ? t("Offer other times") : t("Offer times")}
        onPress={() => setOffering(true)}
      />
      {offering && <OfferModal arrangement={arrangement} onDismiss={() => setOffering(false)} />}
    </Card>
  );
}
