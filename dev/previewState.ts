import { createStore, type StoreApi } from 'zustand/vanilla';
import { createServices, type Services } from '../src/state/createServices';
import { createId } from '../src/utils/ids';
import { createPreviewDevice, type DeviceConditions, type PreviewDevice } from './previewDevice';
import { replaceStoredEntries } from './previewStore';

interface AppInstance {
    instanceId: string;
    device: PreviewDevice;
    services: Services;
}

export interface PreviewState {
    store: StoreApi<AppInstance & { conditions: DeviceConditions; eventLog: string[] }>;
    updateConditions(changes: Partial<DeviceConditions>): void;
    /** Starts the app on a new device whose storage holds only `entries`. */
    restartApp(entries: Record<string, string>): Promise<void>;
}

const EVENT_LOG_LENGTH = 3;

const INITIAL_CONDITIONS: DeviceConditions = {
    isLocked: false,
    isAirplaneMode: false,
    isNotificationPermissionDenied: false,
    isStorageFailing: false,
};

export function createPreviewState(): PreviewState {
    const store: PreviewState['store'] = createStore(() => ({
        ...startApp(INITIAL_CONDITIONS),
        conditions: INITIAL_CONDITIONS,
        eventLog: [] as string[],
    }));

    function logEvent(text: string) {
        store.setState(({ eventLog }) => ({ eventLog: [...eventLog, text].slice(-EVENT_LOG_LENGTH) }));
    }

    function startApp(conditions: DeviceConditions): AppInstance {
        const device = createPreviewDevice(logEvent);
        device.setConditions(conditions);
        return { instanceId: createId(), device, services: createServices(device) };
    }

    return {
        store,
        updateConditions(changes) {
            const conditions = { ...store.getState().conditions, ...changes };
            store.setState({ conditions });
            store.getState().device.setConditions(conditions);
        },
        async restartApp(entries) {
            const { device, conditions } = store.getState();
            device.shutDown();
            replaceStoredEntries(entries);
            store.setState({ ...startApp(conditions), eventLog: [] });
            await store.getState().services.loadPromise;
        },
    };
}
