import type { Account } from "@festival/shared/contract/accounts";
import { use } from "react";
import { useObservable } from "../lib/use-observable";
import { UserContext } from "./context";
import type { UserScope } from "./session";

export function useUserScope(): UserScope {
  const user = use(UserContext);
  if (!user) throw new Error("Nobody is signed in");
  return user;
}

/** The person who is signed in, as last stored. */
export const useAccount = (): Account => useObservable(useUserScope().profile).account;
