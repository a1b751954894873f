// A phone keeps its refresh token in the keychain or keystore.

import * as SecureStore from "expo-secure-store";
import { msg, t } from "handover-rules/language";
import giveUpAfter from "./giveUpAfter";

const KEY = "handover.refreshToken";
const SIGNED_OUT_KEY = "handover.signedOutToken";

// An upload that outlasts the screen lock must still be able to renew its session.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const PATIENCE_MS = 10_000;
const UNUSABLE = msg("This phone’s secure storage cannot be used just now. Restart the phone.");

/** Its own errors are native ones, such as "User interaction is not allowed". */
const keychain = (call, ...values) =>
  giveUpAfter(PATIENCE_MS, t(UNUSABLE), call(...values, OPTIONS)).catch((cause) => {
    throw new Error(t(UNUSABLE), { cause });
  });

/** Fields that tell the server how to hand over the refresh token. */
export const TOKEN_DELIVERY = {};

export const keepRefreshToken = (token) => keychain(SecureStore.setItemAsync, KEY, token);

export const dropRefreshToken = () => keychain(SecureStore.deleteItemAsync, KEY);

async function proofUnder(key) {
  const refreshToken = await keychain(SecureStore.getItemAsync, key);
  return refreshToken ? { refreshToken } : null;
}

/** The body of a refresh, or null when the token is gone. */
export const proofOfSession = () => proofUnder(KEY);

/** From here the session's token can be used only to end it. */
export async function oweSignOut() {
  const proof = await proofOfSession();
  if (proof) await keychain(SecureStore.setItemAsync, SIGNED_OUT_KEY, proof.refreshToken);
  await dropRefreshToken();
}

/** The body of a sign-out that the server has not had yet, or null. */
export const owedSignOut = () => proofUnder(SIGNED_OUT_KEY);

export const clearOwedSignOut = () => keychain(SecureStore.deleteItemAsync, SIGNED_OUT_KEY);
