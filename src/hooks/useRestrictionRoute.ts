import { useIsFocused, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Restriction } from '../types/browser';
import { useAppNavigation } from './useAppNavigation';
import { useRuntimeState } from './useRuntime';
import { useRestriction } from './useTabs';

const RESTRICTION_ROUTES = {
    blocked: 'Blocked',
    blockEnded: 'Blocked',
    scrollInterstitial: 'Browser',
    interstitial: 'Interstitial',
} as const;

/** Moves between Browser, Blocked and Interstitial, so that the focused one matches the returned restriction. */
export function useRestrictionRoute(): Restriction | null {
    const navigation = useAppNavigation();
    const routeName = useRoute().name;
    const isFocused = useIsFocused();
    const restriction = useRestriction();
    // Leaving the route would unmount an open form, with what the user has entered.
    const isFormOpen = useRuntimeState(state => state.browser.isFormOpen);
    const expectedRouteName = restriction ? RESTRICTION_ROUTES[restriction.kind] : 'Browser';

    useEffect(() => {
        if (!isFocused || isFormOpen || routeName === expectedRouteName) {
            return;
        }
        if (routeName === 'Browser') {
            navigation.navigate(expectedRouteName);
        } else {
            // Replaces the current route when the expected one is not in the stack.
            navigation.popTo(expectedRouteName);
        }
    }, [navigation, isFocused, isFormOpen, routeName, expectedRouteName]);

    return restriction;
}
