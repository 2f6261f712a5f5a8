import { getControl, pressButtons } from '../controls';
import { EMPTY, SAMPLE } from './stateInputs';

const RULES = {
    ...SAMPLE,
    domainLimits: [
        { domain: 'youtube.com', pathPrefix: '/shorts', dailyMinutes: 10 },
        { domain: 'reddit.com', dailyMinutes: 30 },
    ],
    aggregateLimit: { enabled: true, dailyMinutes: 90 },
    settings: { isScrollStopOfferAnswered: true },
};

function createStartPageState(options, ...buttonNames) {
    return async (page, preview) => {
        await preview.openApp(options);
        await pressButtons(page, ...buttonNames);
    };
}

export const SETUP_STATES = {
    welcome: (page, preview) => preview.openApp({ settings: { isWelcomeCompleted: false } }),
    'welcome-setup': async (page, preview) => {
        await preview.openApp({ settings: { isWelcomeCompleted: false } });
        await pressButtons(page, 'Choose my limits');
        await getControl(page, 'YouTube', 'checkbox').click();
        await getControl(page, 'Reddit', 'checkbox').click();
    },
    'start-page': (page, preview) => preview.openApp(SAMPLE),
    'start-page-rules': createStartPageState(RULES),
    'start-page-scroll-offer': createStartPageState({
        ...RULES,
        settings: { isScrollStopOfferAnswered: false, scrollThresholdScreenCount: null },
    }),
    'start-page-focus': createStartPageState(RULES, 'Focus now', 'Start'),
    'focus-dialog': createStartPageState({ ...RULES, settings: { isStrictModeEnabled: true } }, 'Focus now'),
    'focus-dialog-running': createStartPageState(RULES, 'Focus now', 'Start', 'Focus now'),
    'focus-dialog-no-sites': createStartPageState(EMPTY, 'Focus now'),
    'start-page-first-day': (page, preview) => preview.openApp(EMPTY),
};
