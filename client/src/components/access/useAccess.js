// The ways in: a password, a passkey, an invite or a reset link. Each ends in a new session.

import { useMutation, useQuery } from "@tanstack/react-query";
import * as auth from "../../services/access/auth";
import { answerWithPasskey } from "../../services/device/passkeys";
import { adoptSession, selectMembership } from "../../services/session/sessionStore";
import { IN_PASSWORD_LINE } from "./passwordLine";

/** An accepted invite names the membership that it added, which is then the one in view. */
function useSessionOpener(open) {
  return useMutation({
    ...IN_PASSWORD_LINE,
    async mutationFn(input) {
      const reply = await open(input);
      await adoptSession(reply);
      if (reply.membershipId) await selectMembership(reply.membershipId);
    },
  });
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

const linkQuery = (name, preview, code) => ({
  queryKey: [name, code],
  queryFn: () => preview(code),
  enabled: Boolean(code),
  gcTime: 0,
  staleTime: Infinity,
  meta: { persist: false, follows: [] },
});

export const useInvite = (code) => useQuery(linkQuery("invite", auth.previewInvite, code));

export const useResetLink = (code) => useQuery(linkQuery("reset", auth.previewReset, code));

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
