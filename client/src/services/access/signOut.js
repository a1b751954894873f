// Signing out holds at once, in every tab, with or without a connection. The server is owed the
// news until it has answered.

import { api } from "../api/http";
import { clearOwedSignOut, owedSignOut, oweSignOut } from "../device/session";
import { joinOtherTabs, withLock } from "../device/tabs";
import { noteFailure, onChanceToSend } from "../offline/connection";
import { endSession } from "../session/sessionStore";

const TOPIC = "sign-out";

let tabs = null;

/** A sign-in waits for this, since a browser's new cookie replaces the old session's only proof. */
export const settleSignOut = () =>
  withLock(TOPIC, async () => {
    const proof = await owedSignOut();
    if (!proof) return;
    await api.post("/auth/sign-out", proof, { anonymous: true });
    await clearOwedSignOut();
  });

const tryToSettle = () => settleSignOut().catch(noteFailure);

/** @param {() => Promise} tidyUp runs while the account is still the current one */
export async function signOut(tidyUp) {
  // A token that a failing keychain keeps is never used, since no user is stored beside it.
  await Promise.allSettled([oweSignOut()]);
  tabs?.tell({});
  tryToSettle();
  await tidyUp().finally(endSession);
}

/** Follows other tabs out, and tells the server when it can. Gives the function to stop. */
export function watchSignOuts() {
  tabs = joinOtherTabs(TOPIC, () => endSession());
  const stops = [tabs.leave, onChanceToSend(tryToSettle)];
  tryToSettle();
  return () => stops.forEach((stop) => stop());
}
