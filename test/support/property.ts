/** A fixed seed makes every run of a property test check the same cases. */
export const SEEDED = { seed: 20270111, numRuns: 500 };
