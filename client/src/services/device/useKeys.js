// Single-key shortcuts. A phone has none: every key also has a button.

export const HAS_KEYS = false;

export default function useKeys() {}
