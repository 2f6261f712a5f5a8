import fc from 'fast-check';
import { flushPromises } from '../fakeDevice';
import fixture from '../fixtures/storageVersion1.json';
import { launchMonitoredApp, observeApp } from './monitoredApp';
import { SCENARIO_ACTIONS } from './scenarioActions';
import { createCheckpointRow, createStoredLimit, createTotalRow, STORED_SETTINGS } from '../storage/storedValues';

const stepsByScenario = new Map();

/** Short limits, one of them half used, so that a few actions reach a block or a reminder. */
function createInitialValues(settings) {
    return {
        settings: { ...STORED_SETTINGS, ...settings },
        sessionLimit: { minutes: 1, sound: 'chime', repeatEveryMin: 0 },
        workHours: fixture.workHours,
        domainLimits: [createStoredLimit('example.com', 1), createStoredLimit('video.example', 2)],
        distractingDomains: [{ domain: 'video.example', addedAt: '2027-03-01T08:00:00.000Z' }],
        'totals:2027-03-09': [createTotalRow('video.example', 60)],
        'totals:2027-03-10': [createTotalRow('example.com', 25)],
        checkpoint: [createCheckpointRow('2027-03-10', 'news.example.com', 5)],
    };
}

/** Store calls that are still in flight are lost, as when the process is killed. */
function restartApp({ store, device: { clock } }, { failingReads }) {
    const options = { time: clock.getTime(), timeZone: clock.getTimeZone(), failingReads };
    return launchMonitoredApp(Object.fromEntries(store.entries), options);
}

async function runScenario({ time, settings, failingReads, firstHost, actions }) {
    let app = await launchMonitoredApp(createInitialValues(settings), { time, failingReads });
    let before = observeApp(app);
    const steps = [];
    for (const action of [{ type: 'submitAddress', host: firstHost }, ...actions]) {
        if (action.type === 'restartApp') {
            app = await restartApp(app, action);
        } else {
            await SCENARIO_ACTIONS[action.type](app, action);
        }
        app.completeLoad();
        // Leaves no elapsed time for a load event to count, where the monitor could not tell it from loaded usage.
        app.services.runtime.dispatch({ type: 'tick' });
        await flushPromises();
        const after = observeApp(app);
        steps.push({ action, before, after });
        before = after;
    }
    return steps;
}

/** Each action of `scenario` with the observations around it. Cached, so that all invariants share one run. */
export function getScenarioSteps(scenario) {
    const key = fc.stringify(scenario);
    if (!stepsByScenario.has(key)) {
        stepsByScenario.set(key, runScenario(scenario));
    }
    return stepsByScenario.get(key);
}
