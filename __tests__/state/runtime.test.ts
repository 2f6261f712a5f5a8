import { createRuntime } from '../../src/state/runtime';
import { createFakeDevice } from '../../test/fakeDevice';
import { startBrowsing } from '../../test/serviceDriver';

function observePublications(app) {
    const listener = jest.fn();
    app.services.runtime.store.subscribe(listener);
    return listener;
}

describe('each event publishes once', () => {
    it('a link: its request, start, commit and end', async () => {
        const app = await startBrowsing('example.com', 0);
        const listener = observePublications(app);

        app.followLink('https://example.org/');

        expect(listener).toHaveBeenCalledTimes(4);
    });

    it('the tick that exhausts a quota with four tabs of its site', async () => {
        const app = await startBrowsing('x.com', 59_999, { domainLimits: [{ domain: 'x.com', dailyMinutes: 1 }] });
        app.loadPagesInNewTabs(['x.com/2', 'x.com/3', 'x.com/4']);
        const listener = observePublications(app);

        app.advanceClock(1);

        expect(listener.mock.calls).toMatchObject([[{ restriction: { kind: 'blocked' } }, { restriction: null }]]);
    });
});

describe('no event is handled inside another', () => {
    it('one that an effect raises waits for the remaining effects', () => {
        const log = [];
        const runtime = createRuntime(createFakeDevice(), [
            ({ event }, dispatch) => event.type === 'tabOpened' && dispatch({ type: 'tick' }),
            ({ event }) => log.push(event.type),
        ]);

        runtime.dispatch({ type: 'tabOpened' });

        expect(log).toEqual(['tabOpened', 'tick']);
    });

    it('one that a subscriber raises waits for the effects', () => {
        const log = [];
        const runtime = createRuntime(createFakeDevice(), [({ event }) => log.push(event.type)]);
        runtime.store.subscribe(jest.fn().mockImplementationOnce(() => runtime.dispatch({ type: 'tick' })));

        runtime.dispatch({ type: 'tabOpened' });

        expect(log).toEqual(['tabOpened', 'tick']);
    });
});

it('handles further events after an effect has thrown', () => {
    const failingEffect = jest.fn().mockImplementationOnce(() => {
        throw new Error('Simulated effect failure');
    });
    const runtime = createRuntime(createFakeDevice(), [failingEffect]);
    expect(() => runtime.dispatch({ type: 'tick' })).toThrow('Simulated effect failure');

    runtime.dispatch({ type: 'tabOpened' });

    expect(runtime.getState().browser.tabs).toHaveLength(2);
});
