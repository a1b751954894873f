// What a set-up list shows when its search or filter leaves nothing.

import { EmptyState } from "../shared";

export default function NoMatches() {
  return (
    <EmptyState icon="search" title="Nothing matches" hint="Try fewer words or another filter." />
  );
}
