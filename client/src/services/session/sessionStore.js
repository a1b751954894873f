// Who is signed in. It lives outside React so that the HTTP layer can read and renew it.
// The user is stored, so the app opens without a connection; the access token never is.

import AsyncStorage from "@react-native-async-storage/async-storage";
import { dropRefreshToken, keepRefreshToken } from "../device/session";

const KEY = "handover.session";

const SIGNED_OUT = { user: null, membershipId: null, accessToken: null, expiredEmail: null };

let session = SIGNED_OUT;
const listeners = new Set();

function publish(changes) {
  session = { ...session, ...changes };
  listeners.forEach((listener) => listener());
}

async function save(changes) {
  const { user, membershipId } = { ...session, ...changes };
  publish(changes);
  await AsyncStorage.setItem(KEY, JSON.stringify({ user, membershipId }));
}

export const getSession = () => session;

export function watchSession(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export async function restoreSession() {
  const stored = JSON.parse(await AsyncStorage.getItem(KEY));
  publish({ ...SIGNED_OUT, ...stored, launchUserId: stored?.user?.id });
}

/** Keeps the same object while nothing in it changed, so that screens do not redraw. */
const latest = (user) =>
  JSON.stringify(user) === JSON.stringify(session.user) ? session.user : user;

/** Takes the reply to a sign-in, an accepted invite, a reset or a refresh. */
export async function adoptSession({ accessToken, refreshToken, user }) {
  await keepRefreshToken(refreshToken);
  const switched = user.id !== session.user?.id;
  await save({
    ...(switched && { ...SIGNED_OUT, launchUserId: null }),
    accessToken,
    user: latest(user),
  });
}

export async function updateUser(user) {
  if (user.id === session.user?.id) await save({ user: latest(user) });
}

export const selectMembership = (membershipId) => save({ membershipId });

export async function endSession({ expiredEmail = null } = {}) {
  await save({ ...SIGNED_OUT, expiredEmail, launchUserId: null });
  await dropRefreshToken();
}

/** The server no longer knows this session. Unsent work stays for the next sign-in. */
export const expireSession = () => endSession({ expiredEmail: session.user.email });
