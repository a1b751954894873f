// A phone keeps its refresh token in the keychain or keystore.

import * as SecureStore from "expo-secure-store";

const KEY = "handover.refreshToken";
const SIGNED_OUT_KEY = "handover.signedOutToken";

// An upload that outlasts the screen lock must still be able to renew its session.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Fields that tell the server how to hand over the refresh token. */
export const TOKEN_DELIVERY = {};

export const keepRefreshToken = (token) => SecureStore.setItemAsync(KEY, token, OPTIONS);

export const dropRefreshToken = () => SecureStore.deleteItemAsync(KEY, OPTIONS);

async function proofUnder(key) {
  const refreshToken = await SecureStore.getItemAsync(key, OPTIONS);
  return refreshToken ? { refreshToken } : null;
}

/** The body of a refresh, or null when the token is gone. */
export const proofOfSession = () => proofUnder(KEY);

/** From here the session's token can be used only to end it. */
export async function oweSignOut() {
  const proof = await proofOfSession();
  if (proof) await SecureStore.setItemAsync(SIGNED_OUT_KEY, proof.refreshToken, OPTIONS);
  await dropRefreshToken();
}

/** The body of a sign-out that the server has not had yet, or null. */
export const owedSignOut = () => proofUnder(SIGNED_OUT_KEY);

export const clearOwedSignOut = () => SecureStore.deleteItemAsync(SIGNED_OUT_KEY, OPTIONS);
