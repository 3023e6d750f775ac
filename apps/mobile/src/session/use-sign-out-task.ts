import { useEffect } from "react";
import type { SignOutTask } from "./session";
import { useUserScope } from "./use-account";

/** Call it from a provider that is mounted for as long as the person is signed in. */
export function useSignOutTask(task: SignOutTask): void {
  const { signOutTasks } = useUserScope();
  useEffect(() => {
    signOutTasks.add(task);
    return () => void signOutTasks.delete(task);
  }, [signOutTasks, task]);
}
