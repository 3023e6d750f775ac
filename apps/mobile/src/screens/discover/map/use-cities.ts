import { useQuery } from "@tanstack/react-query";
import { keepOptions } from "../../../api/read-cache";

export const useCities = () =>
  useQuery({
    queryKey: ["bundled cities"],
    queryFn: () => import("./cities"),
    staleTime: "static",
    structuralSharing: false,
    ...keepOptions("never"),
  });
