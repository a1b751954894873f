// A phone has no page whose language could be named.

export function markPageLanguage() {}
