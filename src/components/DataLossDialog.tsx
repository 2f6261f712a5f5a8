import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useStore } from 'zustand';
import { useServices } from '../hooks/useServices';
import { parseKey } from '../storage/keys';
import type { PreferenceName } from '../types/settings';
import { Dialog } from './Dialog';

/** What the user calls the data under each key name. The loss of any other key is not noticeable. */
const DATA_LABELS: Record<string, string> = {
    settings: 'settings',
    sessionLimit: 'session limit',
    workHours: 'work hours',
    nightlyBlockSchedule: 'bedtime',
    domainLimits: 'limits',
    aggregateLimit: 'limits',
    distractingDomains: 'distracting sites',
    allowlist: 'always allowed sites',
    temporaryBlocks: 'focus time',
    pendingChanges: 'waiting changes',
    tabs: 'tabs',
    tabHistories: 'tabs',
    bookmarks: 'bookmarks',
    visitedPages: 'visited pages',
    checkpoint: 'usage history',
    totals: 'usage history',
    segments: 'usage history',
} satisfies Record<PreferenceName, string> & Record<string, string>;

/** Reports, once, the data that a malformed stored value has lost. */
export function DataLossDialog() {
    const { storage } = useServices();
    const malformedKeys = useStore(storage.statusStore, status => status.malformedKeys);
    const labels = new Set(malformedKeys.flatMap(key => DATA_LABELS[parseKey(key).name] ?? []));
    if (labels.size === 0) {
        return null;
    }
    return (
        <Dialog
            icon={TriangleAlert}
            title="Some saved data was damaged"
            message={`Awhile kept all that it could read, but something may be missing. Please check your ${[...labels].join(', ')}.`}
            confirmLabel="OK"
            onConfirm={storage.acknowledgeMalformedKeys}
        />
    );
}
