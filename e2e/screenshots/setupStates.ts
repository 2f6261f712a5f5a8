import { getControl, pressButtons } from '../controls';
import { EMPTY, SAMPLE } from './stateInputs';

export const SETUP_STATES = {
    welcome: (page, preview) => preview.openApp({ settings: { isWelcomeCompleted: false } }),
    'welcome-setup': async (page, preview) => {
        await preview.openApp({ settings: { isWelcomeCompleted: false } });
        await pressButtons(page, 'Choose my limits');
        await getControl(page, 'YouTube', 'checkbox').click();
        await getControl(page, 'Reddit', 'checkbox').click();
    },
    'start-page': (page, preview) => preview.openApp(SAMPLE),
    'start-page-first-day': (page, preview) => preview.openApp(EMPTY),
};
