import { useEffect } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ThemeProvider } from './src/components/ThemeProvider';
import { ServicesContext } from './src/context/ServicesContext';
import { useAppColorScheme, useColors } from './src/hooks/useColors';
import { useKeyboardEvents } from './src/hooks/useKeyboardEvents';
import { useSetting } from './src/hooks/usePreferences';
import { useServices } from './src/hooks/useServices';
import { RootNavigator } from './src/navigation/RootNavigator';
import { LaunchScreen } from './src/screens/LaunchScreen';
import type { Services } from './src/state/createServices';
import { layout } from './src/theme/layout';

function AppContent() {
    const { device, launchStore, incomingLinks } = useServices();
    const { isLoaded } = useStore(launchStore);
    const { background } = useColors();
    const themeMode = useSetting('themeMode');
    const barStyle = useAppColorScheme() === 'dark' ? 'light-content' : 'dark-content';

    useKeyboardEvents();
    useEffect(() => device.setThemeMode(themeMode), [device, themeMode]);
    // Once per mount, because a link can start a new Android activity while the services are still running.
    useEffect(() => void incomingLinks.openInitialLink(), [incomingLinks]);

    return (
        <GestureHandlerRootView style={[layout.fill, { backgroundColor: background }]}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <StatusBar barStyle={barStyle} />
                <ErrorBoundary>{isLoaded ? <RootNavigator /> : <LaunchScreen />}</ErrorBoundary>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}

export function App({ services }: { services: Services }) {
    return (
        <ServicesContext value={services}>
            <ThemeProvider>
                <AppContent />
            </ThemeProvider>
        </ServicesContext>
    );
}
