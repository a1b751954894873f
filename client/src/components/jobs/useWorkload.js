// The server's count of jobs still to do at each of a contractor's firms.

import { useQuery } from "@tanstack/react-query";
import { fetchWorkload } from "../../services/api/firms";

export default function useWorkload() {
  return useQuery({
    queryKey: ["workload"],
    queryFn: fetchWorkload,
    meta: { follows: ["defect", "day"] },
  });
}
