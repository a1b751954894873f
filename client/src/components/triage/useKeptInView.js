// Gives props for a list, which then scrolls whenever its open row nears either end of the view.

import { useEffect, useRef, useState } from "react";

export default function useKeptInView(index) {
  const list = useRef(null);
  const [isLaidOut, setLaidOut] = useState(false);
  useEffect(() => {
    if (index < 0 || !isLaidOut) return;
    const { startIndex, endIndex } = list.current.computeVisibleIndices();
    if (index > startIndex && index < endIndex - 1) return;
    if (index === 0) list.current.scrollToOffset({ offset: 0, animated: false });
    else list.current.scrollToIndex({ index, viewPosition: 0.25, animated: false });
  }, [index, isLaidOut]);
  return { ref: list, onLoad: () => setLaidOut(true) };
}
