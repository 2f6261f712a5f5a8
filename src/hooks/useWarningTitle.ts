import { useEffect, useState } from 'react';
import { getAccess } from '../tracking/accessPolicy';
import type { RuntimeState } from '../tracking/runtimeState';
import { getActiveTab } from '../utils/tabs';
import { formatBlockWarning } from '../utils/timerText';
import { useServices } from './useServices';

function getWarningTitle(state: RuntimeState): string | null {
    const { warning } = state.banners;
    return warning && formatBlockWarning(warning, getAccess(getActiveTab(state.browser).url, state).remainingMs);
}

/** Null without a warning. The title states the time that was left when its warning was raised. */
export function useWarningTitle(): string | null {
    const { store } = useServices().runtime;
    const [title, setTitle] = useState(() => getWarningTitle(store.getState()));

    useEffect(
        () =>
            store.subscribe((state, previous) => {
                if (state.banners.warning !== previous.banners.warning) {
                    setTitle(getWarningTitle(state));
                }
            }),
        [store],
    );

    return title;
}
