import { BACKUP_STATES } from './backupStates';
import { BROWSER_STATES } from './browserStates';
import { LIMIT_STATES } from './limitStates';
import { PAGE_STATES } from './pageStates';
import { REPORT_STATES } from './reportStates';
import { SETTINGS_STATES } from './settingsStates';
import { SETUP_STATES } from './setupStates';

/** Each function brings a fresh preview into the state that it is named after. */
export const SCREEN_STATES = {
    ...BACKUP_STATES,
    ...BROWSER_STATES,
    ...LIMIT_STATES,
    ...PAGE_STATES,
    ...REPORT_STATES,
    ...SETTINGS_STATES,
    ...SETUP_STATES,
};
