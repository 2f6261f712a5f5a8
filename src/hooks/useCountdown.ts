import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { SECOND_MS } from '../constants/time';
import type { CancelTimeout } from '../types/device';
import { useServices } from './useServices';

/** The whole seconds left of `durationSec`. It runs only while its screen is focused and the app is active. */
export function useCountdown(durationSec: number): number {
    const { clock, lifecycle } = useServices().device;
    const isFocused = useIsFocused();
    const [elapsedSec, setElapsedSec] = useState(0);
    // Timeouts and lifecycle changes can occur before React has rendered the previous one.
    const elapsedSecRef = useRef(0);

    useEffect(() => {
        let cancelTimeout: CancelTimeout | undefined;

        function countSecond() {
            elapsedSecRef.current += 1;
            setElapsedSec(elapsedSecRef.current);
            scheduleNextSecond();
        }

        function scheduleNextSecond() {
            cancelTimeout?.();
            if (isFocused && lifecycle.getState() === 'active' && elapsedSecRef.current < durationSec) {
                cancelTimeout = clock.scheduleTimeout(countSecond, SECOND_MS);
            }
        }

        scheduleNextSecond();
        const unsubscribe = lifecycle.subscribe(scheduleNextSecond);
        return () => {
            unsubscribe();
            cancelTimeout?.();
        };
    }, [clock, lifecycle, isFocused, durationSec]);

    return Math.max(0, durationSec - elapsedSec);
}
