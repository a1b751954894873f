// Whose a job is, and taking it, giving it to a workmate or passing it to another firm.

import { useState } from "react";
import { t } from "handover-rules/language";
import useOutbox from "../../hooks/useOutbox";
import useAnnouncement from "../outbox/useAnnouncement";
import { Button, Card, Chip, Row, useToast } from "../shared";
import HandOverModal from "./HandOverModal";
import { isToDo } from "./jobOrder";
import useCrew from "./useCrew";

export default function HolderCard({ job }) {
  const crew = useCrew();
  const toast = useToast();
  const announce = useAnnouncement();
  const { moveAll } = useOutbox();
  const [action, setAction] = useState(null);
  const holder = crew.holderOf(job);
  if (!holder || !isToDo(job)) return null;

  const take = () =>
    moveAll([job], "giveTo", { contractorId: crew.userId }).then(
      (entries) => announce(entries, t("This job is yours")),
      (error) => toast(error.message, { tone: "danger" }),
    );
  const mayTake = !crew.isOverseen(job) && job.contractorId !== crew.userId;

  return (
    <Card>
      <Row wrap between>
        <Row>
          <Chip {...holder} />
        </Row>
        <Row wrap>
          {mayTake && <Button compact variant="grey" title={t("Take it")} onPress={take} />}
          {crew.workersFor(job).length > 0 && (
            <Button
              compact
              variant="grey"
              title={t("Give to")}
              label={t("Give to a workmate")}
              onPress={() => setAction("giveTo")}
            />
          )}
          {crew.firmsFor(job).length > 0 && (
            <Button
              compact
              variant="grey"
              title={t("Pass on")}
              onPress={() => setAction("passOn")}
            />
          )}
        </Row>
      </Row>
      {action && (
        <HandOverModal action={action} jobs={[job]} crew={crew} onDismiss={() => setAction(null)} />
      )}
    </Card>
  );
}
