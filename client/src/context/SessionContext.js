// The session as screens see it: the user, their current development or unit, and signing out.

import { createContext, use, useEffect, useState, useSyncExternalStore } from "react";
import reloadUser from "../services/access/reloadUser";
import {
  getSession,
  restoreSession,
  selectMembership,
  watchSession,
} from "../services/session/sessionStore";
import { signOut, watchSignOuts } from "../services/access/signOut";

const NO_MEMBERSHIPS = [];

const SignOutSteps = createContext(null);

const useSessionField = (field) => useSyncExternalStore(watchSession, () => getSession()[field]);

export function SessionProvider({ children }) {
  const [steps] = useState(() => new Set());
  const [restored, setRestored] = useState(false);

  useEffect(() => {
    restoreSession()
      .finally(() => setRestored(true))
      .then(reloadUser);
    return watchSignOuts();
  }, []);

  return <SignOutSteps value={steps}>{restored && children}</SignOutSteps>;
}

export const useUser = () => useSessionField("user");

/** Memberships that have ended, until the user has been told. Otherwise null. */
export const useEndedAccess = () => useSessionField("endedAccess");

/** Changes whenever all that is shown and cached must go: with the account, or when access ends. */
export const useAccessKey = () => `${useUser()?.id} ${useSessionField("lastEndedId")}`;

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
    signOut: () => signOut(() => Promise.all([...steps].map((step) => step.clear?.()))),
  };
}
