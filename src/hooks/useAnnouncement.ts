import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader speak `text` when it appears or changes. */
export function useAnnouncement(text: string | undefined) {
    useEffect(() => {
        if (text) {
            AccessibilityInfo.announceForAccessibility(text);
        }
    }, [text]);
}
