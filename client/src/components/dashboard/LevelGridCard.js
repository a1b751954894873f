// Which levels' common property has been inspected: a row for each block, and one for the rest.

import { Card, Text, useConfirm } from "../shared";
import LevelRow from "./LevelRow";

/** `levels` are those of the shared areas, which belong to no block. */
export default function LevelGridCard({ site, levels, blocks = [] }) {
  const [confirm, confirmDialog] = useConfirm();
  return (
    <Card title="Levels inspected">
      <Text variant="small" tone="muted">
        Choose a level to mark its common property as inspected.
      </Text>
      {[...blocks, { block: null, levels }].map((row) => (
        <LevelRow key={row.block ?? ""} site={site} confirm={confirm} {...row} />
      ))}
      {confirmDialog}
    </Card>
  );
}
