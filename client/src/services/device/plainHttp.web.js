// Over plain HTTP a browser withholds crypto.randomUUID, from which every id in the app comes.

import { v4 } from "uuid";

export function allowPlainHttp() {
  crypto.randomUUID ??= () => v4({ random: crypto.getRandomValues(new Uint8Array(16)) });
}
