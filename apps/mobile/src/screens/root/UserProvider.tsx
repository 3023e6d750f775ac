import { getMe } from "@festival/shared/contract/accounts";
import { QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useEffect } from "react";
import { ApiContext } from "../../api/context";
import { useRead } from "../../api/use-read";
import { OutboxProvider } from "../../offline/outbox/OutboxProvider";
import { OfflineProvider } from "../../offline/react/OfflineProvider";
import { Realtime } from "../../realtime/Realtime";
import { UserContext } from "../../session/context";
import type { UserScope } from "../../session/session";
import { useUserScope } from "../../session/use-account";

/** What runs for as long as one person is signed in. It is mounted afresh for the next. */
export function UserProvider({ user, children }: { user: UserScope; children: ReactNode }) {
  return (
    <UserContext value={user}>
      <ApiContext value={user.api}>
        <QueryClientProvider client={user.reads}>
          <AccountRefresher />
          <OfflineProvider>
            <OutboxProvider>
              <Realtime />
              {children}
            </OutboxProvider>
          </OfflineProvider>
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
