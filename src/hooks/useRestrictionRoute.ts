import { useIsFocused, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Restriction } from '../types/browser';
import { useAppNavigation } from './useAppNavigation';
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
    const expectedRouteName = restriction ? RESTRICTION_ROUTES[restriction.kind] : 'Browser';

    useEffect(() => {
        if (!isFocused || routeName === expectedRouteName) {
            return;
        }
        if (routeName === 'Browser') {
            navigation.navigate(expectedRouteName);
        } else {
            // Replaces the current route when the expected one is not in the stack.
            navigation.popTo(expectedRouteName);
        }
    }, [navigation, isFocused, routeName, expectedRouteName]);

    return restriction;
}
