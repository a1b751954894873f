// The browser's own word that the network has come or gone. NetInfo ignores it wherever
// `navigator.connection` exists, even in a browser whose `connection` never reports a change.

const EVENTS = ["online", "offline"];

/** @returns the function that stops listening */
export default function onNetworkSwitch(listener) {
  EVENTS.forEach((name) => window.addEventListener(name, listener));
  return () => EVENTS.forEach((name) => window.removeEventListener(name, listener));
}
