// An installed app already has its own files. See the browser's twin.

export async function keepAppFiles() {}

export async function reloadIfOutdated() {}
