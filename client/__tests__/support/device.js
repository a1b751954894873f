// The state of the pretend phone: its keychain and its connection.

const keychain = new Map();

export const secureStore = {
  __esModule: true,
  keychain,
  getItemAsync: async (key) => keychain.get(key) ?? null,
  setItemAsync: async (key, value) => keychain.set(key, value),
  deleteItemAsync: async (key) => keychain.delete(key),
};

const listeners = new Set();
let online = true;

const connection = () => ({
  type: online ? "wifi" : "none",
  isConnected: online,
  isInternetReachable: online,
});

export const netInfo = {
  configure() {},
  fetch: async () => connection(),
  refresh: async () => connection(),
  addEventListener(listener) {
    listeners.add(listener);
    listener(connection());
    return () => listeners.delete(listener);
  },
};

export const isOnline = () => online;

export function setOnline(connected) {
  online = connected;
  listeners.forEach((listener) => listener(connection()));
}
