import { MAX_LIST_LENGTH } from '../constants/limits';
import type { Clock } from '../types/device';
import { parseDomainInput, type DomainInputError } from '../utils/domain';
import type { PreferenceControls } from './preferences';
import type { SnackbarService } from './snackbar';

interface Dependencies {
    clock: Clock;
    preferences: PreferenceControls;
    snackbar: SnackbarService;
}

export type DistractingDomainService = ReturnType<typeof createDistractingDomainService>;

export function createDistractingDomainService({ clock, preferences, snackbar }: Dependencies) {
    const { getValue: getRows, setValue: setRows } = preferences.distractingDomains;

    function addDomain(domainInput: string): DomainInputError | undefined {
        const { domain, error } = parseDomainInput(domainInput);
        if (error) {
            return error;
        }
        if (!preferences.distractingDomains.isLoaded()) {
            return { message: 'Couldn’t read your distracting sites, so nothing was saved' };
        }
        if (getRows().some(row => row.domain === domain)) {
            return { message: 'Already marked as distracting' };
        }
        if (getRows().length >= MAX_LIST_LENGTH) {
            return { message: `You can mark up to ${MAX_LIST_LENGTH} sites` };
        }
        setRows([...getRows(), { domain, addedAt: new Date(clock.getTime()).toISOString() }]);
        return undefined;
    }

    function removeDomain(domain: string) {
        setRows(getRows().filter(row => row.domain !== domain));
        snackbar.showMessage(`Unmarked ${domain}`, () => setDistracting(domain, true));
    }

    /** For a switch or a suggestion, which has no field to show an error beside. */
    function setDistracting(domain: string, isDistracting: boolean) {
        if (!isDistracting) {
            removeDomain(domain);
            return;
        }
        const error = addDomain(domain);
        if (error) {
            snackbar.showMessage(error.message);
        }
    }

    return { addDomain, setDistracting };
}
