import { flushPromises } from '../fakeDevice';
import { createInitialValues } from './initialValues';
import { launchMonitoredApp, observeApp } from './monitoredApp';
import { SCENARIO_ACTIONS } from './scenarioActions';
import { RECENT_DAYS, startRestore } from './scenarioBackup';

/** Store calls that are still in flight are lost, as when the process is killed. */
function restartApp({ store, device: { clock } }, { failingReads, areWritesFailing }) {
    const options = { time: clock.getTime(), timeZone: clock.getTimeZone(), failingReads, areWritesFailing };
    return launchMonitoredApp(Object.fromEntries(store.entries), options);
}

/** The monitor's figures assume that usage only grows, so a new run follows the deletion. */
async function clearUsageAndRestart(app) {
    void app.services.dataClearing.clearUsageHistory();
    await flushPromises();
    return restartApp(app, {});
}

/** A new run also follows a restore that can replace counted days. */
async function restoreDaysAndRestart(app, action) {
    await startRestore(app, action, RECENT_DAYS);
    return restartApp(app, {});
}

/** Each returns the next run of the app. */
const RESTART_ACTIONS = { restartApp, clearUsageAndRestart, restoreDaysAndRestart };

/** Each action of `scenario` with the observations around it. `onStep` receives the running app after each. */
export async function runScenario(scenario, onStep) {
    const { time, failingReads, areWritesFailing, firstUrl, actions } = scenario;
    let app = await launchMonitoredApp(createInitialValues(scenario), { time, failingReads, areWritesFailing });
    let before = observeApp(app);
    const steps = [];
    for (const action of [{ type: 'submitAddress', url: firstUrl }, ...actions]) {
        const isRestart = action.type in RESTART_ACTIONS;
        if (isRestart) {
            app = await RESTART_ACTIONS[action.type](app, action);
        } else {
            await SCENARIO_ACTIONS[action.type](app, action);
        }
        app.completeLoad();
        await flushPromises();
        const after = observeApp(app);
        steps.push({ action, isRestart, before, after });
        before = after;
        await onStep?.(app);
    }
    return steps;
}
