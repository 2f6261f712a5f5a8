import { DEFAULT_SCROLL_THRESHOLD } from '../constants/presets';
import { aggregateLimitSchema, nightlyBlockScheduleSchema } from '../types/rules';
import type { LimitControls } from './limits';
import type { PreferenceControls } from './preferences';
import type { RuleControls } from './rules';

interface SetupChoices {
    domains: string[];
    dailyMinutes: number;
    /** Null for no aggregate limit. Ignored without `domains`. */
    aggregateMinutes: number | null;
    sessionMinutes: number;
    isBedtimeEnabled: boolean;
    hasScrollStops: boolean;
}

/** The two ways to finish Welcome, and the answer to the offer of scroll stops. */
export function createSetup(preferences: PreferenceControls, limits: LimitControls, rules: RuleControls) {
    function markWelcomeCompleted() {
        preferences.updateSettings({ isWelcomeCompleted: true });
    }

    function answerScrollStopOffer(isAccepted: boolean) {
        if (isAccepted) {
            rules.requestChange({ rule: 'scrollThresholdScreenCount', value: DEFAULT_SCROLL_THRESHOLD });
        }
        preferences.updateSettings({ isScrollStopOfferAnswered: true });
    }

    function completeSetup(choices: SetupChoices) {
        const { domains, aggregateMinutes } = choices;
        for (const domain of domains) {
            limits.addLimit(domain, choices.dailyMinutes);
            rules.addPattern('distractingDomains', domain);
        }
        if (domains.length > 0 && aggregateMinutes !== null) {
            const limit = aggregateLimitSchema.parse({ enabled: true, dailyMinutes: aggregateMinutes });
            rules.requestChange({ rule: 'aggregateLimit', limit });
        }
        if (choices.isBedtimeEnabled) {
            const schedule = nightlyBlockScheduleSchema.parse({ enabled: true });
            rules.requestChange({ rule: 'nightlyBlockSchedule', schedule });
        }
        answerScrollStopOffer(choices.hasScrollStops);
        preferences.updateSessionLimit({ minutes: choices.sessionMinutes });
        markWelcomeCompleted();
    }

    return { completeSetup, skipSetup: markWelcomeCompleted, answerScrollStopOffer };
}
