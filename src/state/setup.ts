import type { DistractingDomainService } from './distractingDomains';
import type { DomainLimitService } from './domainLimits';
import type { PreferenceControls } from './preferences';

interface Dependencies {
    preferences: PreferenceControls;
    domainLimits: DomainLimitService;
    distractingDomains: DistractingDomainService;
}

interface SetupChoices {
    domains: string[];
    dailyMinutes: number;
    sessionMinutes: number;
}

/** The two ways to finish Welcome. */
export function createSetup({ preferences, domainLimits, distractingDomains }: Dependencies) {
    function markWelcomeCompleted() {
        preferences.settings.updateFields({ isWelcomeCompleted: true });
    }

    function completeSetup({ domains, dailyMinutes, sessionMinutes }: SetupChoices) {
        for (const domain of domains) {
            domainLimits.addLimit(domain, dailyMinutes);
            distractingDomains.addDomain(domain);
        }
        preferences.sessionLimit.updateFields({ minutes: sessionMinutes });
        markWelcomeCompleted();
    }

    return { completeSetup, skipSetup: markWelcomeCompleted };
}
