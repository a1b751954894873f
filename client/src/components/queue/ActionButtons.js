// A button for each staff action that applies. The likeliest next step stands out.

import { STAFF_ACTIONS } from "./staffActions";
import { Button, Row } from "../shared";

export default function ActionButtons({ actions, leading, icons = true, onPress }) {
  return (
    <Row wrap>
      {actions.map((action) => (
        <Button
          key={action}
          compact
          variant={action === leading ? "primary" : "grey"}
          icon={icons ? STAFF_ACTIONS[action].icon : undefined}
          title={STAFF_ACTIONS[action].title}
          onPress={() => onPress(action)}
        />
      ))}
    </Row>
  );
}
