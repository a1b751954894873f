// The side to whom a comment is being written. It is in the route, so the form comes back if Android
// closes the app behind the camera.

import { useNavigation, useRoute } from "@react-navigation/native";
import { addresseesOf, askersOf, hasContractor } from "handover-rules/conversation";
import { useUser } from "../../context/SessionContext";

/** The sides that there are to write to now. */
export const sidesFor = (role, defect) =>
  addresseesOf(role, defect).filter((to) => to !== "contractor" || hasContractor(defect));

export function likeliestSide(role, defect) {
  const heldUp = defect.blockedReason && { staff: "contractor", contractor: "staff" }[role];
  const finished = defect.status === "closed" && role !== "staff" && "staff";
  return askersOf(defect, role).at(-1) ?? (heldUp || finished || sidesFor(role, defect)[0]);
}

export default function useWriting(defect) {
  const { role } = useUser();
  const navigation = useNavigation();
  const { writing } = useRoute().params ?? {};
  return {
    to: addresseesOf(role, defect).includes(writing) ? writing : undefined,
    begin: (to = likeliestSide(role, defect)) => navigation.setParams({ writing: to }),
    end: () => navigation.setParams({ writing: undefined }),
  };
}
