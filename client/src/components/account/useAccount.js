// Changes to the signed-in user's details, password and passkeys.

import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import * as account from "../../services/api/account";
import { answerWithPasskey } from "../../services/device/passkeys";
import { updateUser } from "../../services/session/sessionStore";
import { IN_PASSWORD_LINE } from "../access/passwordLine";

const PASSKEYS = ["passkeys"];

export const useSaveDetails = () =>
  useMutation({ mutationFn: async (fields) => updateUser(await account.updateAccount(fields)) });

export const useChangePassword = () =>
  useMutation({
    ...IN_PASSWORD_LINE,
    mutationFn: async (fields) => updateUser(await account.changePassword(fields)),
  });

export function usePasskeys() {
  const queryClient = useQueryClient();
  const onSuccess = () => queryClient.invalidateQueries({ queryKey: PASSKEYS });
  return {
    query: useQuery({
      queryKey: PASSKEYS,
      queryFn: account.listPasskeys,
      meta: { follows: ["account"] },
    }),
    add: useMutation({
      mutationFn: async () =>
        account.addPasskey(await answerWithPasskey(await account.newPasskeyOptions())),
      onSuccess,
    }),
    remove: useMutation({ mutationFn: account.removePasskey, onSuccess }),
  };
}
