// Does background work a moment after `key` changes, so that the screen is drawn first.

import { useEffect, useEffectEvent } from "react";

const WAIT_MS = 300;

export default function useSoonAfter(key, work) {
  const run = useEffectEvent(work);
  useEffect(() => {
    const timer = setTimeout(() => run(), WAIT_MS);
    return () => clearTimeout(timer);
  }, [key]);
}
