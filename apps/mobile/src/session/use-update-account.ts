import { updateMe } from "@festival/shared/contract/accounts";
import { useWrite } from "../api/use-write";
import { useUserScope } from "./use-account";

/** `mutate({body})` changes my account, and `useAccount` follows. */
export function useUpdateAccount() {
  const { setAccount } = useUserScope();
  return useWrite(updateMe, { onSuccess: setAccount });
}
