// What can be done with the selected cases.

import { countOf } from "handover-rules/wording";
import { sharedStep } from "./leadingSteps";
import { actionsFor } from "./staffActions";
import { Button, Row, Stack, Text } from "../shared";
import ActionButtons from "./ActionButtons";

export default function SelectionBar({ spacious, size, defects, onAction, onClear }) {
  const Frame = spacious ? Row : Stack;
  return (
    <Frame gap="xs" {...(spacious && { between: true, wrap: true })}>
      <Row between wrap>
        <Text variant="strong" aria-live="polite">{`${countOf(size, "case")} selected`}</Text>
        <Button compact variant="text" title="Deselect" onPress={onClear} />
      </Row>
      <ActionButtons
        icons={false}
        actions={actionsFor(defects)}
        leading={sharedStep(defects)}
        onPress={onAction}
      />
    </Frame>
  );
}
