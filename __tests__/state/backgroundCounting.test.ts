import { HOUR_MS } from '../../src/constants/time';
import { startBrowsing, startPlayback } from '../../test/serviceDriver';

describe('background playback while the app runs', () => {
    it('is counted for the playing domain and flagged', async () => {
        const app = await startPlayback();
        app.advanceWithPlayback(10_000);

        app.setForeground(false);
        app.advanceWithPlayback(20_000);

        expect(app.getDay('2027-03-10').segments).toMatchObject([
            { domain: 'example.com', durationSec: 10, background: false },
            { domain: 'example.com', durationSec: 20, background: true },
        ]);
    });

    it('keeps the session active on another screen', async () => {
        const app = await startPlayback();

        app.services.tabs.setBrowserFocused(false);
        app.advanceWithPlayback(20_000);

        expect(app.getSession()).toMatchObject({ state: 'active', activeSec: 20 });
    });

    it('adds no segment while another page is on screen', async () => {
        const app = await startPlayback();
        app.services.tabs.openTab();

        app.loadPage('example.org');
        app.advanceWithPlayback(20_000);

        expect(app.getDay().segments).toMatchObject([{ domain: 'example.org', durationSec: 20 }]);
    });

    it('is not counted with background play off', async () => {
        const app = await startPlayback({ settings: { backgroundPlay: false } });

        app.setForeground(false);
        app.advanceWithPlayback(20_000);

        expect(app.getUsage().seconds).toBe(0);
    });

    it('excludes muted autoplay', async () => {
        const app = await startBrowsing('example.com', 0, { settings: { backgroundPlay: true } });
        app.reportPlayback({ isAudible: false });

        app.setForeground(false);
        app.advanceWithPlayback(20_000);

        expect(app.getUsage().seconds).toBe(0);
    });

    it('counts a 3 min song once during a 2 h lock', async () => {
        const app = await startPlayback();
        app.setForeground(false);
        app.advanceWithPlayback(180_000);

        app.reportPlayback({ isAudible: false });
        app.advanceClock(2 * HOUR_MS);

        expect(app.getUsage().seconds).toBe(180);
    });
});
