import fc from 'fast-check';
import { getRunParameters } from '../../test/runParameters';
import { getScenarioSteps } from '../../test/faults/runScenario';
import { scenarioArbitrary } from '../../test/faults/scenarioArbitrary';

const RUN_PARAMETERS = getRunParameters(1000);

// The first test runs every scenario; the others reuse its results.
jest.setTimeout(600_000);

/** Fails with the shortest scenario found that has a step for which `isViolation` holds. */
function expectNoStep(isViolation) {
    const property = fc.asyncProperty(scenarioArbitrary, async scenario => {
        const steps = await getScenarioSteps(scenario);
        expect(steps.find(isViolation)).toBeUndefined();
    });
    return fc.assert(property, RUN_PARAMETERS);
}

describe('in any sequence of actions and faults', () => {
    it('nothing throws, recurses or schedules timeouts without end', async () => {
        const property = fc.asyncProperty(scenarioArbitrary, async scenario => {
            // The first page load is a step of its own.
            expect(await getScenarioSteps(scenario)).toHaveLength(scenario.actions.length + 1);
        });

        await fc.assert(property, RUN_PARAMETERS);
    });

    it('counted time never exceeds elapsed time', async () => {
        await expectNoStep(({ after }) => after.countedMs > after.elapsedMs);
    });

    it('no counted time is stored twice', async () => {
        await expectNoStep(({ after }) => after.unsavedMs < 0);
    });

    it('an exhausted domain is never shown or allowed to play', async () => {
        await expectNoStep(({ after }) => after.accessibleExhaustedHosts.length > 0);
    });

    it('an exhausted domain is never charged', async () => {
        await expectNoStep(({ after }) => after.overQuotaMs > 0);
    });

    it('the reminder fires once per crossing of the session limit', async () => {
        await expectNoStep(({ after }) => after.soundCount !== after.crossingCount);
    });

    it('a restart loses at most 5 s while storage works', async () => {
        await expectNoStep(({ after }) => after.isStorageWorking && after.unsavedMs > 5000);
    });

    it('a restart right after backgrounding loses nothing while storage works', async () => {
        await expectNoStep(({ action, before, after }) => {
            const isBackgrounding = action.lifecycleState === 'background' && before.lifecycleState !== 'background';
            return isBackgrounding && after.isStorageWorking && after.unsavedMs > 0;
        });
    });

    it('every limit edit is on disk while storage works', async () => {
        const describeLimits = limits => limits.map(limit => [limit.domain, limit.dailyMinutes, limit.enabled]).join();

        await expectNoStep(
            ({ after }) =>
                after.isStorageWorking && describeLimits(after.limits) !== describeLimits(after.storedLimits),
        );
    });

    it('usage on disk survives any failure', async () => {
        await expectNoStep(({ before, after }) =>
            Object.entries(before.storedUsage).some(([row, durationMs]) => (after.storedUsage[row] ?? 0) < durationMs),
        );
    });

    it('no stored key is overwritten before it has been read', async () => {
        await expectNoStep(({ after }) => after.keysWrittenUnread.length > 0);
    });

    it('no failure is reported while storage works', async () => {
        await expectNoStep(({ after }) => after.isStorageWorking && (after.isReadFailing || after.isWriteFailing));
    });
});

describe('the generated scenarios', () => {
    const scenarios = fc.sample(scenarioArbitrary, RUN_PARAMETERS);

    it.each([
        ['a block', 100, ({ after }) => after.restrictionKind === 'blocked'],
        ['a lifted block', 20, ({ after }) => after.restrictionKind === 'blockEnded'],
        ['an interstitial', 100, ({ after }) => after.restrictionKind === 'interstitial'],
        ['a reminder', 100, ({ after }) => after.soundCount > 0],
        ['a second reminder', 10, ({ after }) => after.soundCount > 1],
        ['background playback', 40, ({ after }) => after.backgroundMs > 0],
        [
            'playback reported after a freeze',
            10,
            ({ action, before, after }) =>
                action.type === 'freezeInBackground' && after.backgroundMs - before.backgroundMs > 15_000,
        ],
        ['a today-only raise', 15, ({ after }) => after.limits.some(limit => limit.override)],
        ['a change deferred by strict mode', 100, ({ after }) => after.pendingChanges.length > 0],
        ['a date change', 100, ({ before, after }) => before.date !== after.date],
        ['a failed read', 100, ({ after }) => after.isReadFailing],
        ['a failed write', 50, ({ after }) => after.isWriteFailing],
        ['a recovered read', 100, ({ before, after }) => before.isReadFailing && !after.isReadFailing],
        [
            'a restart with unsaved time',
            15,
            ({ action, before }) => action.type === 'restartApp' && before.unsavedMs > 0,
        ],
    ])('reach %s at least %i times', async (_name, minimumCount, isMatchingStep) => {
        const runs = await Promise.all(scenarios.map(getScenarioSteps));

        expect(runs.filter(steps => steps.some(isMatchingStep)).length).toBeGreaterThanOrEqual(minimumCount);
    });
});
