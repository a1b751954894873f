// Over plain HTTP a browser withholds crypto.randomUUID, from which every id in the app comes.

const VERSION_4 = "xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx";

function digitFor(place) {
  const [byte] = crypto.getRandomValues(new Uint8Array(1));
  return (place === "x" ? byte % 16 : 8 + (byte % 4)).toString(16);
}

export function allowPlainHttp() {
  crypto.randomUUID ??= () => VERSION_4.replace(/[xy]/g, digitFor);
}
