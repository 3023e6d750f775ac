import { getMe } from "@festival/shared/contract/accounts";
import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useEffect } from "react";
import { ApiContext } from "../api/context";
import { useRead } from "../api/use-read";
import { UserContext } from "./context";
import { SignedInProviders } from "./SignedInProviders";
import type { UserScope } from "./session";
import { useUserScope } from "./use-account";

export function UserProvider({ user, children }: { user: UserScope; children: ReactNode }) {
  return (
    <UserContext value={user}>
      <ApiContext value={user.api}>
        <QueryClientProvider client={user.reads}>
          <AccountRefresher />
          <SignedInProviders>{children}</SignedInProviders>
        </QueryClientProvider>
      </ApiContext>
    </UserContext>
  );
}

/** Picks up changes made on another device, and the editor flag. */
function AccountRefresher() {
  const { setAccount } = useUserScope();
  const { data } = useRead(getMe, {}, { keep: "never" });
  useEffect(() => {
    if (data) setAccount(data);
  }, [data, setAccount]);
  return null;
}
