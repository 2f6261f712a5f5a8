import { createWorkHours } from '../../test/factories';
import { startBrowsing } from '../../test/serviceDriver';

const WORK_HOURS = { workHours: createWorkHours() };

describe('classification of counted time', () => {
    it('divides work hours into distraction and focus', async () => {
        const app = await startBrowsing('m.x.com', 60_000, { ...WORK_HOURS, distractingDomains: ['x.com'] });

        app.loadPage('example.org');
        app.advanceClock(40_000);

        expect(app.getUsage()).toEqual({ seconds: 100, focusSeconds: 40, distractionSeconds: 60 });
    });

    it('is neutral once work hours have ended', async () => {
        const app = await startBrowsing('example.org', 90_000, { ...WORK_HOURS, time: '2027-03-10T16:59Z' });

        expect(app.getUsage()).toEqual({ seconds: 90, focusSeconds: 60, distractionSeconds: 0 });
    });

    it('keeps result pages as focus when their search engine is marked', async () => {
        const app = await startBrowsing('google.com/search?q=cats', 10_000, WORK_HOURS);
        app.loadPage('google.com/maps');
        app.advanceClock(20_000);

        app.services.rules.addPattern('distractingDomains', 'google.com');

        expect(app.getUsage()).toEqual({ seconds: 30, focusSeconds: 10, distractionSeconds: 20 });
    });

    it('reclassifies today when a domain is unmarked', async () => {
        const app = await startBrowsing('x.com', 10_000, { ...WORK_HOURS, distractingDomains: ['x.com'] });

        app.services.rules.setPatternListed('distractingDomains', 'x.com', false);

        expect(app.getUsage()).toEqual({ seconds: 10, focusSeconds: 10, distractionSeconds: 0 });
    });

    it('keeps a reclassification across a restart', async () => {
        const app = await startBrowsing('x.com', 10_000, WORK_HOURS);
        app.services.rules.addPattern('distractingDomains', 'x.com');

        const restartedApp = await app.restartServices();

        expect(restartedApp.getUsage()).toEqual({ seconds: 10, focusSeconds: 0, distractionSeconds: 10 });
    });

    it('does not reclassify yesterday', async () => {
        const workHours = createWorkHours({ startMinute: 1320, endMinute: 360 });
        const app = await startBrowsing('x.com', 90_000, { workHours, time: '2027-03-10T23:59Z' });

        app.services.rules.addPattern('distractingDomains', 'x.com');

        expect(app.getUsage('2027-03-10')).toEqual({ seconds: 60, focusSeconds: 60, distractionSeconds: 0 });
    });

    it('applies edited work hours from now on', async () => {
        const app = await startBrowsing('example.org', 10_000);

        app.services.rules.requestChange({ rule: 'workHours', schedule: createWorkHours({ enabled: true }) });
        app.advanceClock(20_000);

        expect(app.getUsage()).toEqual({ seconds: 30, focusSeconds: 20, distractionSeconds: 0 });
    });
});
