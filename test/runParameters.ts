const DEFAULT_SEED = 20270310;

/** Parameters for `fc.assert`. Set FUZZ_SEED and FUZZ_RUNS to explore beyond the committed cases. */
export function getRunParameters(defaultRunCount) {
    return {
        seed: Number(process.env.FUZZ_SEED ?? DEFAULT_SEED),
        numRuns: Number(process.env.FUZZ_RUNS ?? defaultRunCount),
        includeErrorInReport: true,
    };
}
