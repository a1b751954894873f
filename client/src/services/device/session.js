// A phone keeps its refresh token in the keychain or keystore.

import * as SecureStore from "expo-secure-store";

const KEY = "handover.refreshToken";

// An upload that outlasts the screen lock must still be able to renew its session.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Fields that tell the server how to hand over the refresh token. */
export const TOKEN_DELIVERY = {};

export const keepRefreshToken = (token) => SecureStore.setItemAsync(KEY, token, OPTIONS);

export const dropRefreshToken = () => SecureStore.deleteItemAsync(KEY, OPTIONS);

/** The body of a refresh or a sign-out, or null when the token is gone. */
export async function proofOfSession() {
  const refreshToken = await SecureStore.getItemAsync(KEY, OPTIONS);
  return refreshToken ? { refreshToken } : null;
}
