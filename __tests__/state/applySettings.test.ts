import { applySettings } from '../../dev/applySettings';
import { startServices } from '../../test/serviceDriver';

it('gives an omitted field of a rule its default', async () => {
    const app = await startServices({ aggregateLimit: { enabled: true, dailyMinutes: 30, weekendMinutes: 60 } });

    applySettings(app.services, { aggregateLimit: { enabled: true, dailyMinutes: 10 } });

    expect(app.getState().preferences.aggregateLimit.weekendMinutes).toBeNull();
});

it('keeps an omitted field of settings', async () => {
    const app = await startServices({ settings: { themeMode: 'dark' } });

    applySettings(app.services, { settings: { grayscale: true } });

    expect(app.getState().preferences.settings.themeMode).toBe('dark');
});
