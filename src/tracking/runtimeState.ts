import type { BrowserState, Restriction } from '../types/browser';
import type { LifecycleState } from '../types/device';
import type { PageEvent } from '../types/page';
import type { RuleChange } from '../types/rules';
import type { Preferences } from '../types/settings';
import type { DayUsage, SessionState } from '../types/usage';
import type { AccessPolicy } from './accessPolicy';
import type { Banners } from './banners';
import type { CountingState } from './counting';
import type { MediaNotificationState } from './mediaNotification';
import type { BrowserEvent } from './tabs/browserEvents';
import type { TemporaryBlockEvent } from './temporaryBlocks';
import type { UsageEvent } from './usageState';

export interface EnforcementInputs {
    /** As it was before enforcement, so that a pass that changes a tab is followed by another. */
    browser: BrowserState;
    otherValues: unknown[];
}

/** Everything that a rule reads. `time` is that of the last event. */
export interface RuntimeState extends AccessPolicy {
    counting: CountingState;
    session: SessionState;
    browser: BrowserState;
    /** That of the active tab. */
    restriction: Restriction | null;
    /** What `restriction` and the tabs' configs were last derived from. */
    enforcementInputs: EnforcementInputs | null;
    banners: Banners;
    mediaNotification: MediaNotificationState;
}

export type RuntimeEvent =
    | { type: 'tick' }
    | { type: 'navigationRequested'; tabId: string; url: string }
    | { type: 'pageEvent'; tabId: string; event: PageEvent }
    | { type: 'lifecycleChanged'; lifecycleState: LifecycleState; timeZone: string }
    | { type: 'preferencesLoaded'; preferences: Partial<Preferences> }
    /** Bypasses strict mode, so a rule is changed by 'ruleChangeRequested' instead. */
    | { type: 'preferencesEdited'; preferences: Partial<Preferences> }
    | { type: 'ruleChangeRequested'; change: RuleChange }
    | { type: 'pendingChangeCanceled'; ruleKey: string }
    | { type: 'restrictedSiteLeft' }
    | { type: 'restrictionConfirmed' }
    | { type: 'sessionLoaded'; session: SessionState; warningKeys: string[] }
    | { type: 'timerVisibilityChanged'; isTimerHidden: boolean }
    | { type: 'reminderDismissed' }
    | { type: 'bannerDismissed' }
    | { type: 'checkpointMergeRequested' }
    | { type: 'restoreStarted' }
    /** Has the values that the restore has written, which are none if it failed. `days` has only loaded dates. */
    | { type: 'restoreEnded'; preferences: Partial<Preferences>; days: Record<string, DayUsage> }
    | TemporaryBlockEvent
    | UsageEvent
    | BrowserEvent;

/** One handled event, as the effects receive it. */
export interface StateChange {
    event: RuntimeEvent;
    previous: RuntimeState;
    state: RuntimeState;
}
