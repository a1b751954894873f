// Who is signed in. It lives outside React so that the HTTP layer can read and renew it.
// The user is stored, so the app opens without a connection; the access token never is.

import AsyncStorage from "@react-native-async-storage/async-storage";
import { dropRefreshToken, keepRefreshToken } from "../device/session";

const KEY = "handover.session";

const SIGNED_OUT = {
  user: null,
  membershipId: null,
  accessToken: null,
  expiredEmail: null,
  /** The place in the changes feed before this launch read anything. */
  firstCursor: undefined,
  /** Memberships that have ended, until the user has been told. */
  endedAccess: null,
  /** The id of the last membership to end. Nothing that was cached before it is shown again. */
  lastEndedId: null,
};

let session = SIGNED_OUT;
const listeners = new Set();

function publish(changes) {
  session = { ...session, ...changes };
  listeners.forEach((listener) => listener());
}

async function save(changes) {
  const { user, membershipId, endedAccess, lastEndedId } = { ...session, ...changes };
  publish(changes);
  await AsyncStorage.setItem(KEY, JSON.stringify({ user, membershipId, endedAccess, lastEndedId }));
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

/** What a newer copy of the signed-in user changes. If nothing, screens do not redraw. */
function newsIn(user) {
  if (JSON.stringify(user) === JSON.stringify(session.user)) return {};
  const ended = session.user.memberships.filter(
    ({ developmentId, unitId }) =>
      !user.memberships.some((now) => now.developmentId === developmentId && now.unitId === unitId),
  );
  if (ended.length === 0) return { user };
  return {
    user,
    endedAccess: [...(session.endedAccess ?? []), ...ended],
    lastEndedId: ended[0].id,
  };
}

/** Takes the reply to a sign-in, an accepted invite, a reset or a refresh. */
export async function adoptSession({ accessToken, refreshToken, user, cursor }) {
  await keepRefreshToken(refreshToken);
  await save(
    user.id === session.user?.id
      ? { ...newsIn(user), accessToken, firstCursor: session.firstCursor ?? cursor }
      : { ...SIGNED_OUT, launchUserId: null, user, accessToken, firstCursor: cursor },
  );
}

export async function updateUser(user) {
  if (user.id === session.user?.id) await save(newsIn(user));
}

export const selectMembership = (membershipId) => save({ membershipId });

export const acknowledgeEndedAccess = () => save({ endedAccess: null });

export async function endSession({ expiredEmail = null } = {}) {
  await save({ ...SIGNED_OUT, expiredEmail, launchUserId: null });
  await Promise.allSettled([dropRefreshToken()]);
}

/** The server no longer knows this session. Unsent work stays for the next sign-in. */
export const expireSession = () => endSession({ expiredEmail: session.user.email });
