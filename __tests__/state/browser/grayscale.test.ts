import { startBrowsing } from '../../../test/serviceDriver';

const isGrayscale = app => app.getTab().pageConfig.isGrayscale;

function createOptions(grayscaleScope, grayscale = true) {
    return {
        time: '2027-03-10T23:58:30Z',
        settings: { grayscale, grayscaleScope },
        sessionLimit: { minutes: 1 },
        distractingDomains: ['x.com'],
    };
}

describe('grayscale', () => {
    it.each([
        ['all', 'example.org', 0, true],
        ['distracting', 'm.x.com', 0, true],
        ['distracting', 'example.org', 60_000, false],
        ['afterSessionLimit', 'x.com', 59_999, false],
        ['afterSessionLimit', 'example.org', 60_000, true],
    ])('with the scope %s, on %s after %d ms is %s', async (scope, address, durationMs, isExpected) => {
        const app = await startBrowsing(address, durationMs, createOptions(scope));

        expect(isGrayscale(app)).toBe(isExpected);
    });

    it.each(['all', 'distracting', 'afterSessionLimit'])('ignores the scope %s while switched off', async scope => {
        const app = await startBrowsing('x.com', 60_000, createOptions(scope, false));

        expect(isGrayscale(app)).toBe(false);
    });

    it('is switched off without a reload', async () => {
        const app = await startBrowsing('example.org', 0, createOptions('all'));
        const { request, viewKey } = app.getTab();

        app.services.preferences.updateSettings({ grayscale: false });

        expect(app.getPageCommands().at(-1)).toMatchObject({ type: 'configure', config: { isGrayscale: false } });
        expect(app.getTab()).toMatchObject({ request, viewKey });
    });

    it('applies to a distracting site before it commits', async () => {
        const app = await startBrowsing('example.org', 0, createOptions('distracting'));

        app.services.browser.submitAddress('x.com');

        expect(isGrayscale(app)).toBe(true);
    });

    it('ends on leaving a distracting site', async () => {
        const app = await startBrowsing('x.com', 0, createOptions('distracting'));

        app.loadPage('example.org');

        expect(isGrayscale(app)).toBe(false);
    });

    it('lasts through midnight in an exceeded session', async () => {
        const app = await startBrowsing('x.com', 100_000, createOptions('afterSessionLimit'));

        expect(isGrayscale(app)).toBe(true);
    });

    it.each([
        [60_000, true],
        [300_000, false],
    ])('after an exceeded session and a pause of %d ms is %s', async (pauseMs, isExpected) => {
        const app = await startBrowsing('x.com', 60_000, createOptions('afterSessionLimit'));
        app.setForeground(false);
        app.advanceClock(pauseMs);

        app.setForeground(true);

        expect(isGrayscale(app)).toBe(isExpected);
    });

    it.each(['all', 'distracting', 'afterSessionLimit'])('with the scope %s survives a restart', async scope => {
        const app = await startBrowsing('x.com', 60_000, createOptions(scope));

        const restartedApp = await app.restartServices();

        expect(isGrayscale(restartedApp)).toBe(true);
    });
});
