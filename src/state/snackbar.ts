import { createStore } from 'zustand/vanilla';
import { SECOND_MS } from '../constants/time';
import type { CancelTimeout, Clock } from '../types/device';

const SNACKBAR_DURATION_MS = 6 * SECOND_MS;

interface SnackbarMessage {
    text: string;
    onUndo?: () => void;
}

export type SnackbarService = ReturnType<typeof createSnackbarService>;

export function createSnackbarService(clock: Clock) {
    const store = createStore<{ message: SnackbarMessage | null }>(() => ({ message: null }));
    let cancelTimeout: CancelTimeout | undefined;

    function hideMessage() {
        cancelTimeout?.();
        store.setState({ message: null });
    }

    function showMessage(text: string, onUndo?: () => void) {
        cancelTimeout?.();
        cancelTimeout = clock.scheduleTimeout(hideMessage, SNACKBAR_DURATION_MS);
        store.setState({ message: { text, onUndo } });
    }

    /** Replaces the message that announced the change, but keeps its Undo. */
    function showSaveFailure() {
        showMessage(
            'Couldn’t save that, so it may be gone after a restart. Is your phone full?',
            store.getState().message?.onUndo,
        );
    }

    return { store, showSaveFailure, showMessage, hideMessage };
}
