// What staff can do to one case: what its state calls for, and the rest under More. Each action goes
// through the outbox, so it works offline. Correcting is left to the Case screen's menu.

import { useState } from "react";
import { StyleSheet } from "react-native";
import WriteButton from "../conversation/WriteButton";
import { Button, Row } from "../shared";
import ActionButtons from "./ActionButtons";
import { leadingSteps, REPLY } from "./leadingSteps";
import { actionsFor, STAFF_ACTIONS } from "./staffActions";
import useCaseActions from "./useCaseActions";

export default function StaffActions({ defect }) {
  const { developmentId, timezone } = defect;
  const [showsMore, setShowsMore] = useState(false);
  const { begin, dialogs, notice } = useCaseActions(
    { developmentId, timezone },
    { onTaken: () => setShowsMore(false) },
  );
  const take = (action) => begin(action, { defect });
  const leading = leadingSteps(defect);
  const rest = actionsFor([defect]).filter((action) => ![...leading, "correct"].includes(action));

  function buttonFor(step, index) {
    const look = { variant: index === 0 ? "primary" : "grey", style: styles.grow };
    if (step === REPLY) {
      return <WriteButton key={step} defect={defect} to="contractor" title="Reply" {...look} />;
    }
    const { icon, title } = STAFF_ACTIONS[step];
    return (
      <Button key={step} compact icon={icon} title={title} onPress={() => take(step)} {...look} />
    );
  }

  return (
    <>
      {notice}
      <Row wrap>
        {leading.map(buttonFor)}
        {rest.length > 0 && (
          <Button
            compact
            variant="grey"
            icon={showsMore ? "chevron-up" : "more-horizontal"}
            title="More"
            aria-expanded={showsMore}
            onPress={() => setShowsMore(!showsMore)}
          />
        )}
      </Row>
      {showsMore && <ActionButtons actions={rest} onPress={take} />}
      {dialogs}
    </>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
