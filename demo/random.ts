/** From 0 to 1. */
export type Random = () => number;

const MODULUS = 2_147_483_647;

/** The Park–Miller generator: one seed always gives the same numbers. */
export function seeded(seed: number): Random {
  let state = (seed * 1_000_003) % MODULUS || 1;
  return () => (state = (state * 48_271) % MODULUS) / MODULUS;
}

export const around = (middle: number, spread: number, random: Random): number =>
  middle + spread * (2 * random() - 1);
