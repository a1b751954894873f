// Reads the signed-in user and their memberships again.

import { readAccount } from "../api/account";
import { getSession, updateUser } from "../session/sessionStore";

/** Gives whether it could. Without a connection the stored user stands. */
export default async function reloadUser() {
  const user = getSession().user && (await readAccount().catch(() => null));
  if (user) await updateUser(user);
  return Boolean(user);
}
