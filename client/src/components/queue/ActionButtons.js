// A button for each staff action that applies. The likeliest next step stands out, and an
// unlikely one is `quiet`.

import { STAFF_ACTIONS } from "./staffActions";
import { Button, Row } from "../shared";

export default function ActionButtons({ actions, leading, quiet, icons = true, onPress }) {
  const variants = { [quiet]: "text", [leading]: "primary" };
  return (
    <Row wrap>
      {actions.map((action) => (
        <Button
          key={action}
          compact
          variant={variants[action] ?? "grey"}
          icon={icons ? STAFF_ACTIONS[action].icon : undefined}
          title={STAFF_ACTIONS[action].title}
          onPress={() => onPress(action)}
        />
      ))}
    </Row>
  );
}
