import { DarkTheme, DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { BannerOverlay } from '../components/browser/BannerOverlay';
import { DataLossDialog } from '../components/DataLossDialog';
import { useAppColorScheme, useColors } from '../hooks/useColors';
import { useArePreferencesLoaded } from '../hooks/useLoadState';
import { useSetting } from '../hooks/usePreferences';
import { useServices } from '../hooks/useServices';
import { AboutScreen } from '../screens/AboutScreen';
import { AppearanceScreen } from '../screens/AppearanceScreen';
import { BlockedScreen } from '../screens/BlockedScreen';
import { BookmarksScreen } from '../screens/BookmarksScreen';
import { BrowserScreen } from '../screens/BrowserScreen';
import { DashboardScreen } from '../screens/DashboardScreen';
import { DistractingDomainsScreen } from '../screens/DistractingDomainsScreen';
import { DomainLimitsScreen } from '../screens/DomainLimitsScreen';
import { DomainScreen } from '../screens/DomainScreen';
import { FeedsScreen } from '../screens/FeedsScreen';
import { GrayscaleScreen } from '../screens/GrayscaleScreen';
import { HistoryScreen } from '../screens/HistoryScreen';
import { InterstitialScreen } from '../screens/InterstitialScreen';
import { QuietHoursScreen } from '../screens/QuietHoursScreen';
import { SearchEngineScreen } from '../screens/SearchEngineScreen';
import { SessionLimitScreen } from '../screens/SessionLimitScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SetupScreen } from '../screens/SetupScreen';
import { TabsScreen } from '../screens/TabsScreen';
import { VisitedPagesScreen } from '../screens/VisitedPagesScreen';
import { WeeklyReviewScreen } from '../screens/WeeklyReviewScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { WorkHoursScreen } from '../screens/WorkHoursScreen';
import type { RouteParams } from '../types/navigation';

const Stack = createNativeStackNavigator<RouteParams>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
    headerShown: false,
    // iOS 26 otherwise takes a rightward drag on a chart or slider as a back swipe.
    fullScreenGestureEnabled: false,
    // On Android a normal push detaches the web view, which then holds its messages and hides its page.
    presentation: Platform.OS === 'android' ? 'transparentModal' : 'card',
};

// These cover the page at once, and close only when their restriction ends.
const RESTRICTION_OPTIONS: NativeStackNavigationOptions = { animation: 'none', gestureEnabled: false };

export function RootNavigator() {
    const { runtime, incomingLinks } = useServices();
    const navigationRef = useNavigationContainerRef<RouteParams>();
    const { background } = useColors();
    const baseTheme = useAppColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
    const animation = useReducedMotion() ? 'none' : 'default';
    const isWelcomeCompleted = useSetting('isWelcomeCompleted');
    const isWelcomeDue = useArePreferencesLoaded('settings') && !isWelcomeCompleted;

    useEffect(() => {
        const showBrowser = () => navigationRef.navigate('Browser', undefined, { pop: true });
        return isWelcomeDue ? undefined : incomingLinks.subscribeToOpenedLinks(showBrowser);
    }, [incomingLinks, navigationRef, isWelcomeDue]);

    /** A reminder left over from one screen would cover the next one's header. Blocked opens unasked, and has none. */
    function handleRouteChange() {
        if (navigationRef.getCurrentRoute()?.name !== 'Blocked') {
            runtime.dispatch({ type: 'reminderDismissed' });
        }
    }

    return (
        <NavigationContainer
            ref={navigationRef}
            onStateChange={handleRouteChange}
            theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
            <Stack.Navigator screenOptions={{ ...SCREEN_OPTIONS, animation }}>
                {isWelcomeDue ? (
                    <>
                        <Stack.Screen name="Welcome" component={WelcomeScreen} />
                        <Stack.Screen name="Setup" component={SetupScreen} />
                    </>
                ) : (
                    <Stack.Screen name="Browser" component={BrowserScreen} />
                )}
                {/* The key closes these screens when the first route changes beneath them. */}
                <Stack.Group navigationKey={String(isWelcomeDue)}>
                    <Stack.Screen name="Blocked" component={BlockedScreen} options={RESTRICTION_OPTIONS} />
                    <Stack.Screen name="Interstitial" component={InterstitialScreen} options={RESTRICTION_OPTIONS} />
                    <Stack.Screen name="Tabs" component={TabsScreen} />
                    <Stack.Screen name="Bookmarks" component={BookmarksScreen} />
                    <Stack.Screen name="Dashboard" component={DashboardScreen} />
                    <Stack.Screen name="History" component={HistoryScreen} />
                    <Stack.Screen name="Domain" component={DomainScreen} />
                    <Stack.Screen name="VisitedPages" component={VisitedPagesScreen} />
                    <Stack.Screen name="WeeklyReview" component={WeeklyReviewScreen} />
                    <Stack.Screen name="QuietHours" component={QuietHoursScreen} />
                    <Stack.Screen name="Feeds" component={FeedsScreen} />
                    <Stack.Screen name="Settings" component={SettingsScreen} />
                    <Stack.Screen name="SessionLimit" component={SessionLimitScreen} />
                    <Stack.Screen name="DomainLimits" component={DomainLimitsScreen} />
                    <Stack.Screen name="WorkHours" component={WorkHoursScreen} />
                    <Stack.Screen name="DistractingDomains" component={DistractingDomainsScreen} />
                    <Stack.Screen name="Grayscale" component={GrayscaleScreen} />
                    <Stack.Screen name="SearchEngine" component={SearchEngineScreen} />
                    <Stack.Screen name="Appearance" component={AppearanceScreen} />
                    <Stack.Screen name="About" component={AboutScreen} />
                </Stack.Group>
            </Stack.Navigator>
            <BannerOverlay onOpenDashboard={() => navigationRef.navigate('Dashboard', undefined, { pop: true })} />
            <DataLossDialog />
        </NavigationContainer>
    );
}
