// The session as screens see it: the user, their current development or unit, and signing out.

import { createContext, use, useEffect, useState, useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { readAccount } from "../services/api/account";
import { signOut as revokeTokens } from "../services/api/auth";
import {
  endSession,
  getSession,
  restoreSession,
  selectMembership,
  updateUser,
  watchSession,
} from "../services/session/sessionStore";

const NO_MEMBERSHIPS = [];

const SignOutSteps = createContext(null);

const useSessionField = (field) => useSyncExternalStore(watchSession, () => getSession()[field]);

/** Without a connection the stored user stands, so a failed call needs no handling. */
async function reloadUser() {
  if (getSession().user) await readAccount().then(updateUser, () => {});
}

export function SessionProvider({ children }) {
  const [steps] = useState(() => new Set());
  const [restored, setRestored] = useState(false);

  useEffect(() => {
    restoreSession()
      .finally(() => setRestored(true))
      .then(reloadUser);
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") reloadUser();
    });
    return () => subscription.remove();
  }, []);

  return <SignOutSteps value={steps}>{restored && children}</SignOutSteps>;
}

export const useUser = () => useSessionField("user");

/** `expiredEmail` is set while signed out because that account's session ran out. */
export function useSession() {
  return { user: useUser(), expiredEmail: useSessionField("expiredEmail"), reloadUser };
}

/** The development (staff) or unit (owner) in view. `membership` is null when there is none. */
export function useMembership() {
  const memberships = useUser()?.memberships ?? NO_MEMBERSHIPS;
  const membershipId = useSessionField("membershipId");
  const membership = memberships.find(({ id }) => id === membershipId) ?? memberships[0] ?? null;
  return { membership, memberships, select: selectMembership };
}

/** Joins in a sign-out: `warning()` may give a sentence to show first, and `clear()` tidies up. */
export function useSignOutStep(step) {
  const steps = use(SignOutSteps);
  useEffect(() => {
    steps.add(step);
    return () => steps.delete(step);
  }, [steps, step]);
}

export function useSignOut() {
  const steps = use(SignOutSteps);
  return {
    warnings: () => [...steps].map((step) => step.warning?.()).filter(Boolean),
    async signOut() {
      // With no connection the server cannot be told, but this device still forgets the session.
      await revokeTokens().catch(() => {});
      await Promise.all([...steps].map((step) => step.clear?.()));
      await endSession();
    },
  };
}
