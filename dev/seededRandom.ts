const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** A repeatable source of numbers in [0, 1): the Lehmer generator. `seed` must be a positive integer. */
export function createSeededRandom(seed: number): () => number {
    let state = seed;
    return () => {
        state = (state * MULTIPLIER) % MODULUS;
        return state / MODULUS;
    };
}
