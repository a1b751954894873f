// A phone has no wheel. See the browser's twin.

export default function useWheel() {}
