import type { PageMessage } from '../types/pageScript';
import type { SessionState } from '../types/usage';
import { addDecimals } from '../utils/numbers';
import { chargeUsage } from './accessPolicy';
import type { RuntimeState } from './runtimeState';

const DELAY_STEP_SEC = 3;
const MAX_DELAY_SEC = 15;

type ScrollReport = Extract<PageMessage, { type: 'scroll' }>;

/** How long "Keep going" is disabled at the session's current stop. */
export function getScrollStopDelaySec(session: SessionState): number {
    return Math.min(MAX_DELAY_SEC, session.scrollStopCount * DELAY_STEP_SEC);
}

/** Counts the scrolling of the page on screen, and makes a scroll stop due at the threshold. */
export function applyScrollReport(previous: RuntimeState, tabId: string, report: ScrollReport): RuntimeState {
    const { rules, counting, browser, calendar, preferences, session } = previous;
    const match = tabId === browser.activeTabId ? rules.matchUrl(counting.activity?.visibleUrl ?? null) : null;
    if (!match || report.screenCount === 0) {
        return previous;
    }
    const row = { ...match.site, date: calendar.date };
    const state = chargeUsage(previous, { ...row, scrolledScreenCount: report.screenCount });
    const threshold = preferences.settings.scrollThresholdScreenCount;
    const addedCount = match.isAllowed ? Math.min(report.videoScreenCount, report.screenCount) : report.screenCount;
    if (threshold === null || !match.markedPattern || addedCount === 0) {
        return state;
    }
    const scrolledScreenCount = addDecimals(session.scrolledScreenCount, addedCount);
    if (scrolledScreenCount < threshold) {
        return { ...state, session: { ...session, scrolledScreenCount } };
    }
    const newStopCount = session.scrollStopScope === 'none' ? 1 : 0;
    return {
        ...chargeUsage(state, { ...row, scrollStopCount: newStopCount }),
        session: {
            ...session,
            scrolledScreenCount,
            scrollStopCount: session.scrollStopCount + newStopCount,
            scrollStopScope: match.isAllowed ? 'includingAllowed' : 'distracting',
        },
    };
}
