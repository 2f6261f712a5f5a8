import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type ReportRange = 'week' | 'month' | 'halfYear';

export type RouteParams = {
    Welcome: undefined;
    Setup: undefined;
    Browser: undefined;
    Blocked: undefined;
    Interstitial: undefined;
    Tabs: undefined;
    Bookmarks: undefined;
    VisitedPages: undefined;
    Dashboard: undefined;
    History: undefined;
    WeeklyReview: undefined;
    Domain: { domain: string; range?: ReportRange };
    Settings: undefined;
    SessionLimit: undefined;
    /** `blockingLimitId` opens the form of the limit that blocks the active tab. */
    DomainLimits: { blockingLimitId: string } | undefined;
    WorkHours: undefined;
    DistractingDomains: undefined;
    QuietHours: undefined;
    Feeds: undefined;
    Grayscale: undefined;
    SearchEngine: undefined;
    Appearance: undefined;
    About: undefined;
};

type RouteName = keyof RouteParams;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;
