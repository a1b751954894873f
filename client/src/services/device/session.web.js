// A browser never sees its refresh token: the server sets and clears an HttpOnly cookie.

import AsyncStorage from "@react-native-async-storage/async-storage";

const SIGNED_OUT_KEY = "handover.signOutOwed";

export const TOKEN_DELIVERY = { useCookie: true };

export async function keepRefreshToken() {}

export async function dropRefreshToken() {}

export const oweSignOut = () => AsyncStorage.setItem(SIGNED_OUT_KEY, "true");

export const owedSignOut = async () =>
  (await AsyncStorage.getItem(SIGNED_OUT_KEY)) ? TOKEN_DELIVERY : null;

export const clearOwedSignOut = () => AsyncStorage.removeItem(SIGNED_OUT_KEY);

export const proofOfSession = async () => ((await owedSignOut()) ? null : TOKEN_DELIVERY);
