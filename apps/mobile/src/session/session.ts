import {
  type Account,
  accountSchema,
  deleteMe,
  logout,
  type SignedIn,
} from "@festival/shared/contract/accounts";
import type { QueryClient } from "@tanstack/react-query";
import { z } from "zod";
import { type ApiClient, type Credentials, createApiClient } from "../api/client";
import type { Connection } from "../api/connection";
import { createReadCache, persistReadCache } from "../api/read-cache";
import { type Observable, observable } from "../lib/observable";
import { eraseUserKeys, type KeyValueStorage } from "../lib/storage";
import { storedValue } from "../lib/stored-value";

/** Where tokens are kept between launches. */
export interface TokenVault {
  load(userId: string): Promise<Credentials | undefined>;
  save(signedIn: SignedIn): Promise<void>;
  clear(): Promise<void>;
}

/** Something of the user's on this device that signing out must ask about or remove. */
export interface SignOutTask {
  /** Edits that the server has not had yet. */
  unsentCount?(): number;
  /** A last call to the server. Signing out does not wait long for it. */
  leave?(): Promise<unknown>;
  erase?(): void | Promise<void>;
}

const LEAVE_WITHIN_MS = 1_500;

const profileSchema = z.object({ account: accountSchema, needsOnboarding: z.boolean() });
type Profile = z.infer<typeof profileSchema>;

/** All that belongs to the person who is signed in. The next person gets a new one. */
export interface UserScope {
  id: string;
  api: ApiClient;
  reads: QueryClient;
  profile: Observable<Profile>;
  signOutTasks: Set<SignOutTask>;
  setAccount(account: Account): Promise<void>;
  finishOnboarding(): Promise<void>;
  unsentCount(): number;
  /** By choice: erases their data from this device. */
  signOut(): Promise<void>;
  deleteAccount(password: string): Promise<void>;
}

type SessionState =
  | { status: "starting" }
  /** `expiredEmail` is set when the server ended the session. That person's edits wait for them. */
  | { status: "signed-out"; expiredEmail?: string }
  | { status: "signed-in"; user: UserScope };

export interface Session {
  state: Observable<SessionState>;
  /** For the calls that need no account. */
  guest: ApiClient;
  /** Reads only the device, so that start-up never waits for the network. */
  start(): Promise<void>;
  signIn(signedIn: SignedIn, options?: { isNew?: boolean }): Promise<void>;
}

interface SessionParts {
  connection: Connection;
  storage: KeyValueStorage;
  vault: TokenVault;
}

export function createSession({ connection, storage, vault }: SessionParts): Session {
  const state = observable<SessionState>({ status: "starting" });
  const guest = createApiClient({ connection });
  const storedProfile = storedValue(storage, "session", profileSchema);
  const storedClockOffset = storedValue(storage, "clock-offset", z.number());
  // Only the server can remove the web's cookie, so a sign-out without signal is repeated.
  const owedLogout = storedValue(storage, "owed-logout", z.literal(true));
  let forgetting: Promise<unknown> = Promise.resolve();

  const revoke = (refreshToken: string | null) =>
    guest.call(logout, { body: { refreshToken } }).then(owedLogout.clear, () => {});

  // Full storage must not lock anyone out. Each renewal of the tokens tries again.
  const remember = (signedIn: SignedIn, profile: Profile) =>
    Promise.allSettled([vault.save(signedIn), storedProfile.save(profile), owedLogout.clear()]);

  async function open(initial: Profile, credentials: Credentials): Promise<void> {
    const { id } = initial.account;
    const profile = observable(initial);
    const signOutTasks = new Set<SignOutTask>();
    const reads = createReadCache();
    const stopPersisting = await persistReadCache(reads, storage, id);
    let { refreshToken } = credentials;
    let isOpen = true;
    let isLeaving = false;

    async function change(changes: Partial<Profile>): Promise<void> {
      const changed = { ...profile.get(), ...changes };
      if (!isOpen || JSON.stringify(changed) === JSON.stringify(profile.get())) return;
      profile.set(changed);
      await storedProfile.save(changed).catch(() => {});
    }

    function close(): void {
      isOpen = false;
      api.close();
      stopPersisting();
      forgetting = Promise.allSettled([storedProfile.clear(), vault.clear()]);
    }

    function expire(): void {
      close();
      state.set({ status: "signed-out", expiredEmail: profile.get().account.email });
    }

    const api = createApiClient({
      connection,
      credentials,
      async onRenewed(signedIn) {
        refreshToken = signedIn.refreshToken;
        await change({ account: signedIn.user });
        if (isOpen) await remember(signedIn, profile.get());
      },
      // Tokens can end while someone is leaving by choice, and their data must still be erased.
      onSignedOut: () => isLeaving || expire(),
    });

    async function signOut(): Promise<void> {
      isLeaving = true;
      await Promise.race([
        Promise.allSettled([...signOutTasks].map(async (task) => task.leave?.())),
        new Promise((resolve) => setTimeout(resolve, LEAVE_WITHIN_MS)),
      ]);
      close();
      await Promise.allSettled([...signOutTasks].map(async (task) => task.erase?.()));
      await Promise.allSettled([forgetting, eraseUserKeys(storage, id), owedLogout.save(true)]);
      state.set({ status: "signed-out" });
      revoke(refreshToken);
    }

    const user: UserScope = {
      id,
      api,
      reads,
      profile,
      signOutTasks,
      setAccount: (account) => change({ account }),
      finishOnboarding: () => change({ needsOnboarding: false }),
      unsentCount: () =>
        [...signOutTasks].reduce((sum, task) => sum + (task.unsentCount?.() ?? 0), 0),
      signOut,
      async deleteAccount(password) {
        isLeaving = true;
        try {
          await api.call(deleteMe, { body: { password } });
        } catch (error) {
          isLeaving = false;
          if (api.isClosed()) expire();
          throw error;
        }
        await signOut();
      },
    };
    state.set({ status: "signed-in", user });
  }

  return {
    state,
    guest,
    async start() {
      const { offsetMs } = connection.clock;
      const [profile, storedOffsetMs] = await Promise.all([
        storedProfile.load(),
        storedClockOffset.load(),
      ]);
      if (storedOffsetMs) offsetMs.set(storedOffsetMs);
      offsetMs.subscribe(() => storedClockOffset.save(offsetMs.get()).catch(() => {}));

      const credentials = profile && (await vault.load(profile.account.id));
      if (credentials) return open(profile, credentials);
      state.set({ status: "signed-out", expiredEmail: profile?.account.email });
      if (await owedLogout.load()) revoke(null);
    },
    async signIn(signedIn, { isNew = false } = {}) {
      const profile = { account: signedIn.user, needsOnboarding: isNew };
      await forgetting;
      await remember(signedIn, profile);
      await open(profile, signedIn);
    },
  };
}
