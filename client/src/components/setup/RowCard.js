// One row of a long set-up list, on a card of its own.

import { Card, ListRow } from "../shared";

export default function RowCard(props) {
  return (
    <Card flush>
      <ListRow {...props} />
    </Card>
  );
}
