// What the set-up screens read and change. A change needs a connection, and refreshes everything
// that is on screen, since units, people and settings show all over the app.

import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useSession } from "../../context/SessionContext";
import {
  addCatalogueItem,
  changeCatalogueItem,
  changeRoom,
  fetchArchivedItems,
} from "../../services/api/catalogue";
import { changeDevelopment, createDevelopment } from "../../services/api/developments";
import { changeFirm, mergeFirm } from "../../services/api/firms";
import {
  changeInvite,
  createInvite,
  endMembership,
  fetchInvites,
  fetchMembers,
  importInvites,
  issueResetLink,
  retryInviteMail,
} from "../../services/api/people";
import {
  addUnit,
  changeUnit,
  importUnits,
  removeUnit,
  setLiabilityDates,
  transferUnit,
} from "../../services/api/units";

const siteQuery = (name, fetch, developmentId, kind) => ({
  queryKey: [name, developmentId],
  queryFn: () => fetch(developmentId),
  meta: { follows: [kind] },
});

export const useInvites = (developmentId) =>
  useQuery(siteQuery("invites", fetchInvites, developmentId, "invite"));

export const useMembers = (developmentId) =>
  useQuery(siteQuery("members", fetchMembers, developmentId, "member"));

export const useArchivedItems = (developmentId) =>
  useQuery(siteQuery("archivedItems", fetchArchivedItems, developmentId, "catalogue"));

function useChange(mutationFn) {
  const queryClient = useQueryClient();
  const { reloadUser } = useSession();
  return useMutation({
    mutationFn,
    async onSuccess() {
      await reloadUser();
      queryClient.invalidateQueries();
    },
  });
}

export const useCreateDevelopment = () => useChange(createDevelopment);
export const useChangeDevelopment = (id) => useChange((changes) => changeDevelopment(id, changes));

export const useImportUnits = (developmentId) =>
  useChange((text) => importUnits(developmentId, text));
export const useSetLiabilityDates = (developmentId, order) =>
  useChange((text) => setLiabilityDates({ developmentId, order }, text));
export const useAddUnit = () => useChange(addUnit);
export const useChangeUnit = (id) => useChange((changes) => changeUnit(id, changes));
export const useTransferUnit = (id) => useChange((owners) => transferUnit(id, owners));
export const useRemoveUnit = () => useChange(removeUnit);

/** An item with no `id` is added. */
export const useSaveCatalogueItem = () =>
  useChange(({ id, ...fields }) =>
    id ? changeCatalogueItem(id, fields) : addCatalogueItem(fields),
  );
export const useChangeRoom = (action) => useChange((fields) => changeRoom(action, fields));

export const useCreateInvite = () => useChange(createInvite);
export const useImportInvites = (developmentId, role) =>
  useChange((list) => importInvites({ developmentId, role, ...list }));
export const useRetryMail = (developmentId) => useChange(() => retryInviteMail(developmentId));
export const useIssueResetLink = (id) => useChange(() => issueResetLink(id));
export const useChangeInvite = (id) => useChange((action) => changeInvite(id, action));
export const useChangeFirm = (id) => useChange((changes) => changeFirm(id, changes));
export const useMergeFirm = (id) => useChange((intoId) => mergeFirm(id, intoId));
export const useEndMembership = () => useChange(endMembership);
