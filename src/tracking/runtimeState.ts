import type { BrowserState, Restriction } from '../types/browser';
import type { LifecycleState } from '../types/device';
import type { PageEvent } from '../types/page';
import type { PreferenceName, Preferences } from '../types/settings';
import type { SessionState } from '../types/usage';
import type { AccessPolicy } from './accessPolicy';
import type { Banners } from './banners';
import type { Calendar } from './calendar';
import type { CountingState } from './counting';
import type { BrowserEvent } from './tabs/browserEvents';
import type { UsageEvent, UsageState } from './usageState';

/** Everything that a rule reads. A field keeps its identity until its value changes. */
export interface RuntimeState {
    /** The epoch time of the last event. */
    time: number;
    preferences: Preferences;
    /** These have their default value, and cannot be edited. */
    unreadPreferences: PreferenceName[];
    calendar: Calendar;
    usage: UsageState;
    counting: CountingState;
    session: SessionState;
    policy: AccessPolicy;
    browser: BrowserState;
    /** That of the active tab. */
    restriction: Restriction | null;
    banners: Banners;
}

export type RuntimeEvent =
    | { type: 'tick' }
    | { type: 'lifecycleChanged'; lifecycleState: LifecycleState; timeZone: string }
    | { type: 'preferencesLoaded'; preferences: Partial<Preferences> }
    | { type: 'preferencesEdited'; preferences: Partial<Preferences> }
    | { type: 'navigationRequested'; tabId: string; url: string }
    | { type: 'pageEvent'; tabId: string; event: PageEvent }
    | { type: 'restrictedSiteLeft' }
    | { type: 'restrictionConfirmed' }
    | { type: 'playbackStopped' }
    | { type: 'timerVisibilityChanged'; isTimerHidden: boolean }
    | { type: 'bannerDismissed' }
    | UsageEvent
    | BrowserEvent;

/** One handled event, as the effects receive it. */
export interface StateChange {
    event: RuntimeEvent;
    previous: RuntimeState;
    state: RuntimeState;
}
