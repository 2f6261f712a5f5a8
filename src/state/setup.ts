import type { LimitControls } from './limits';
import type { PreferenceControls } from './preferences';
import type { RuleControls } from './rules';

interface SetupChoices {
    domains: string[];
    dailyMinutes: number;
    sessionMinutes: number;
}

/** The two ways to finish Welcome. */
export function createSetup(preferences: PreferenceControls, limits: LimitControls, rules: RuleControls) {
    function markWelcomeCompleted() {
        preferences.updateSettings({ isWelcomeCompleted: true });
    }

    function completeSetup({ domains, dailyMinutes, sessionMinutes }: SetupChoices) {
        for (const domain of domains) {
            limits.addLimit(domain, dailyMinutes);
            rules.addPattern('distractingDomains', domain);
        }
        preferences.updateSessionLimit({ minutes: sessionMinutes });
        markWelcomeCompleted();
    }

    return { completeSetup, skipSetup: markWelcomeCompleted };
}
