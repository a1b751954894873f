// Opens the queue on a figure's cases, without naming a status that the queue assumes anyway.

import useOpenTab from "../../hooks/useOpenTab";
import { statusOf } from "../queue/queueFilters";

export default function useOpenFigure() {
  const openTab = useOpenTab();
  return ({ status, ...rest }) =>
    openTab("Cases", status === statusOf(rest) ? rest : { ...rest, status });
}
