import { flushUpdates } from '../../test/renderApp';
import { pressButtons, renderAppWithPage } from '../../test/userActions';

it.each([
    ['the Dashboard', ['Dashboard']],
    ['History', ['Menu', 'Usage history']],
    ['Settings', ['Menu', 'Settings']],
])('the session pauses on %s', async (_name, buttonNames) => {
    const app = await renderAppWithPage();
    app.advanceClock(10_000);
    await pressButtons(...buttonNames);

    app.advanceClock(60_000);
    await flushUpdates();

    expect(app.services.runtime.getState().session).toMatchObject({ state: 'paused', activeSec: 10 });
});
