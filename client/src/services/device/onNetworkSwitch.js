// On a phone, NetInfo hears every change of network by itself.

export default function onNetworkSwitch() {
  return () => {};
}
