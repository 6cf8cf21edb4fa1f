/** A fixed seed makes every run of a property test check the same cases. */
export const SEED = 20270111;
export const SEEDED = { seed: SEED, numRuns: 500 };
