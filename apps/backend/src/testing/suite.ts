import { afterAll, beforeAll } from "vitest";
import { startTestBackend, type TestBackend } from "./backend";

/** One backend for a whole Vitest file or `describe`. Usable inside its tests and hooks. */
export function backendForSuite(options?: Parameters<typeof startTestBackend>[0]): TestBackend {
  const backend = {} as TestBackend;
  beforeAll(async () => {
    Object.assign(backend, await startTestBackend(options));
  });
  afterAll(() => backend.close());
  return backend;
}
