/** How many times longer than usual the property tests run. */
export const EFFORT = Number(process.env.PROPERTY_EFFORT ?? 1);

/** Options for fast-check: the same cases on each run, unless PROPERTY_SEED asks for others. */
export const seeded = (seed: number, numRuns: number) => ({
  seed: seed + 1000 * Number(process.env.PROPERTY_SEED ?? 0),
  numRuns: numRuns * EFFORT,
});
