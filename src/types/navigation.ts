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
    Dashboard: undefined;
    History: undefined;
    Domain: { domain: string; range?: ReportRange };
    Settings: undefined;
    SessionLimit: undefined;
    /** `formDomain` opens the form for that domain: to edit its limit if it has one, else to add one. */
    DomainLimits: { formDomain: string } | undefined;
    WorkHours: undefined;
    DistractingDomains: undefined;
    Grayscale: undefined;
    SearchEngine: undefined;
    Appearance: undefined;
    About: undefined;
};

type RouteName = keyof RouteParams;
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParams, Name>;
