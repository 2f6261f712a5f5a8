import { BROWSER_STATES } from './browserStates';
import { REPORT_STATES } from './reportStates';
import { SETTINGS_STATES } from './settingsStates';

/** Each function brings a fresh preview into the state that it is named after. */
export const SCREEN_STATES = { ...BROWSER_STATES, ...REPORT_STATES, ...SETTINGS_STATES };
