// The ways in: a password, a passkey, an invite or a reset link. Each ends in a new session.

import { useMutation, useQuery } from "@tanstack/react-query";
import * as auth from "../../services/api/auth";
import { answerWithPasskey } from "../../services/device/passkeys";
import { adoptSession } from "../../services/session/sessionStore";

function useSessionOpener(open) {
  return useMutation({ mutationFn: async (input) => adoptSession(await open(input)) });
}

/** Takes `{ email, password }`, or `{ byPasskey: true }`. */
export const useSignIn = () =>
  useSessionOpener(async ({ byPasskey, email, password }) =>
    auth.signIn(
      byPasskey
        ? { passkey: await answerWithPasskey(await auth.signInOptions()) }
        : { email, password },
    ),
  );

export const useInvite = (code) =>
  useQuery({
    queryKey: ["invite", code],
    queryFn: () => auth.previewInvite(code),
    gcTime: 0,
    staleTime: Infinity,
    meta: { persist: false, follows: [] },
  });

/** Takes the person's details, with a `password` or `byPasskey: true`. */
export const useJoin = (code) =>
  useSessionOpener(async ({ byPasskey, password, ...details }) => {
    const options = byPasskey && (await auth.invitePasskeyOptions({ code, email: details.email }));
    const credential = options ? { passkey: await answerWithPasskey(options) } : { password };
    return auth.joinByInvite({ code, ...details, credential });
  });

export const useAskForReset = () => useMutation({ mutationFn: auth.askForReset });

export const useResetPassword = (code) =>
  useSessionOpener((password) => auth.resetPassword({ code, password }));
