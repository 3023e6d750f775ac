import { defineConfig } from "vitest/config";

// For tests that start several processes, on a machine that may be busy.
const SLOW_STARTS = {
  testTimeout: 300_000,
  hookTimeout: 300_000,
  expect: { poll: { timeout: 120_000 } },
};

// Vitest runs `*.test.ts`; `*.test.tsx` files need React Native and belong to jest-expo.
export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: [
      { extends: true, test: { name: "shared", include: ["packages/shared/src/**/*.test.ts"] } },
      { extends: true, test: { name: "mobile", include: ["apps/mobile/src/**/*.test.ts"] } },
      {
        extends: true,
        test: {
          name: "api",
          include: ["apps/backend/src/**/*.test.ts", "tests/{integration,releases}/**/*.test.ts"],
        },
      },
      // These need PostgreSQL, so `npm test` leaves them out and scripts/test-postgres.ts runs them.
      ...(process.env.TEST_DATABASE_URL ? ["servers", "faults", "limits"] : []).map((name) => ({
        extends: true as const,
        test: { name, include: [`tests/${name}/**/*.test.ts`], ...SLOW_STARTS },
      })),
    ],
  },
});
