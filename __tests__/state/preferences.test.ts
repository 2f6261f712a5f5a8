import { workHoursSchema } from '../../src/types/rules';
import { createDomains, createWorkHours } from '../../test/factories';
import { launchServices, startServices } from '../../test/serviceDriver';

describe('a fresh install', () => {
    it.each([
        ['sessionLimit', { minutes: 20, sound: 'chime', repeatEveryMin: 0 }],
        ['workHours', { enabled: false, startMinute: 540, endMinute: 1020, weekdays: [1, 2, 3, 4, 5] }],
        ['settings', { grayscale: false, grayscaleScope: 'all', backgroundPlay: false, notificationsOn: false }],
        ['settings', { timerCorner: 'br', searchEngine: 'default' }],
        ['settings', { isInterstitialEnabled: false, isStrictModeEnabled: false }],
        ['settings', { isWorkHoursBlockEnabled: false, scrollThresholdScreenCount: null }],
        ['settings', { shouldHideYouTubeRecommendations: false, shouldHideYouTubeShorts: false }],
        [
            'nightlyBlockSchedule',
            { enabled: false, startMinute: 1380, endMinute: 420, weekdays: [0, 1, 2, 3, 4, 5, 6] },
        ],
        ['aggregateLimit', { enabled: false }],
        ['domainLimits', []],
        ['distractingDomains', []],
    ])('has the %s %j', async (name, expectedValue) => {
        const app = await launchServices();

        expect(app.getState().preferences[name]).toMatchObject(expectedValue);
    });
});

describe('completing setup', () => {
    it.each([
        ['domainLimits', [{ domain: 'x.com', dailyMinutes: 15 }]],
        ['distractingDomains', [{ domain: 'x.com' }]],
        ['sessionLimit', { minutes: 10 }],
        ['settings', { isWelcomeCompleted: true }],
    ])('sets the %s to %j', async (name, expectedValue) => {
        const app = await launchServices();

        app.services.setup.completeSetup({
            domains: ['x.com'],
            dailyMinutes: 15,
            aggregateMinutes: null,
            sessionMinutes: 10,
        });

        expect(app.getState().preferences[name]).toMatchObject(expectedValue);
    });
});

describe('work hours', () => {
    it.each([
        [{ startMinute: 540, endMinute: 540 }, 'Start must differ from end'],
        [{ weekdays: [] }, 'Keep at least one day'],
    ])('refuses %j', (fields, message) => {
        expect(workHoursSchema.safeParse(createWorkHours(fields)).error.issues).toMatchObject([{ message }]);
    });
});

describe('distracting domains', () => {
    it('refuses a duplicate after normalization', async () => {
        const app = await startServices({ distractingDomains: ['x.com'] });

        expect(app.services.rules.addPattern('distractingDomains', 'WWW.X.com').message).toBe(
            'Already marked as distracting',
        );
    });

    it.each([
        [499, undefined],
        [500, { message: 'You can mark up to 500 sites' }],
    ])('with %d domains, adding one returns %j', async (domainCount, expectedError) => {
        const app = await startServices({ distractingDomains: createDomains(domainCount) });

        expect(app.services.rules.addPattern('distractingDomains', 'x.com')).toEqual(expectedError);
    });

    it('marks a removed domain again on Undo', async () => {
        const app = await startServices({ distractingDomains: ['x.com'] });
        app.services.rules.setPatternListed('distractingDomains', 'x.com', false);

        app.getSnackbar().onUndo();

        expect(app.getState().preferences.distractingDomains).toMatchObject([{ domain: 'x.com' }]);
    });
});
