import { MAX_LIST_LENGTH } from '../constants/limits';
import { editLimit, editLimitInStrictMode, type LimitEdit } from '../tracking/limitChanges';
import type { Clock } from '../types/device';
import type { DomainLimit } from '../types/settings';
import { parseDomainInput, type DomainInputError, type DomainInputResult } from '../utils/domain';
import { createId } from '../utils/ids';
import { insertItem } from '../utils/lists';
import type { PreferenceControls } from './preferences';
import type { Runtime } from './runtime';
import type { SnackbarService } from './snackbar';

interface Dependencies {
    clock: Clock;
    preferences: PreferenceControls;
    runtime: Runtime;
    snackbar: SnackbarService;
}

export type DomainLimitService = ReturnType<typeof createDomainLimitService>;

export function createDomainLimitService({ clock, preferences, runtime, snackbar }: Dependencies) {
    const { getValue: getLimits, setValue: setLimits } = preferences.domainLimits;

    /** Whether strict mode guards `limit`. Settings that cannot be read might have it on. */
    function isLimitLocked(limit: DomainLimit): boolean {
        const { getValue, isLoaded } = preferences.settings;
        return limit.enabled && (getValue().isStrictModeEnabled || !isLoaded());
    }

    function replaceLimit(newLimit: DomainLimit) {
        setLimits(getLimits().map(limit => (limit.id === newLimit.id ? newLimit : limit)));
    }

    /** Validates `domainInput` as the domain of a new limit, or of the existing limit `limitId`. */
    function validateDomain(domainInput: string, limitId?: string): DomainInputResult {
        if (!preferences.domainLimits.isLoaded()) {
            return { error: { message: 'Couldn’t read your limits, so nothing was saved' } };
        }
        const result = parseDomainInput(domainInput);
        const otherLimits = getLimits().filter(limit => limit.id !== limitId);
        if (otherLimits.some(limit => limit.domain === result.domain)) {
            return { error: { message: 'Limit already exists' } };
        }
        if (otherLimits.length >= MAX_LIST_LENGTH) {
            return { error: { message: `You can have up to ${MAX_LIST_LENGTH} limits` } };
        }
        return result;
    }

    function addLimit(domainInput: string, dailyMinutes: number): DomainInputError | undefined {
        const { domain, error } = validateDomain(domainInput);
        if (!error) {
            const createdAt = new Date(clock.getTime()).toISOString();
            setLimits([
                ...getLimits(),
                { id: createId(), domain, dailyMinutes, enabled: true, createdAt, override: null, pendingChange: null },
            ]);
        }
        return error;
    }

    /** In strict mode the domain of an enabled limit cannot change, so `domainInput` is ignored. */
    function updateLimit(limit: DomainLimit, domainInput: string, edit: LimitEdit): DomainInputError | undefined {
        const today = runtime.getState().calendar.date;
        if (isLimitLocked(limit)) {
            replaceLimit(editLimitInStrictMode(limit, edit, today));
            return undefined;
        }
        const { domain, error } = validateDomain(domainInput, limit.id);
        if (!error) {
            replaceLimit({ ...editLimit(limit, edit, today), domain });
        }
        return error;
    }

    function deleteLimit(limit: DomainLimit) {
        const today = runtime.getState().calendar.date;
        if (isLimitLocked(limit)) {
            replaceLimit({ ...limit, pendingChange: { kind: 'delete', requestDate: today } });
            return;
        }
        const index = getLimits().findIndex(({ id }) => id === limit.id);
        setLimits(getLimits().filter(({ id }) => id !== limit.id));
        snackbar.showMessage('Limit deleted', () => {
            if (!validateDomain(limit.domain).error) {
                setLimits(insertItem(getLimits(), index, limit));
            }
        });
    }

    function cancelPendingChange(limit: DomainLimit) {
        replaceLimit({ ...limit, pendingChange: null });
    }

    /** Enabling applies at once and cancels a pending exit; disabling waits for the next date. */
    function setStrictModeEnabled(isEnabled: boolean) {
        preferences.settings.updateFields(
            isEnabled
                ? { isStrictModeEnabled: true, strictModeExitRequestDate: null }
                : { strictModeExitRequestDate: runtime.getState().calendar.date },
        );
    }

    return { isLimitLocked, addLimit, updateLimit, deleteLimit, cancelPendingChange, setStrictModeEnabled };
}
