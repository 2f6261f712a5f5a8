import { useEffect, useState } from 'react';
import { SECOND_MS } from '../constants/time';
import { useServices } from './useServices';

/** The whole seconds left of `durationSec` since the component mounted. */
export function useCountdown(durationSec: number): number {
    const { clock } = useServices().device;
    const [remainingSec, setRemainingSec] = useState(durationSec);

    useEffect(() => {
        const cancelTimeouts = Array.from({ length: durationSec }, (_, seconds) =>
            clock.scheduleTimeout(
                () => setRemainingSec(current => Math.min(current, seconds)),
                (durationSec - seconds) * SECOND_MS,
            ),
        );
        return () => cancelTimeouts.forEach(cancelTimeout => cancelTimeout());
    }, [clock, durationSec]);

    return remainingSec;
}
