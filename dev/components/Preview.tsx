import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { App } from '../../App';
import { ThemeProvider } from '../../src/components/ThemeProvider';
import { ServicesContext } from '../../src/context/ServicesContext';
import type { PreviewApi } from '../previewApi';
import type { PreviewState } from '../previewState';
import { isScreenFramed, subscribeToFraming } from '../screenLayout';
import { ControlPanel } from './ControlPanel';
import { LockScreen } from './LockScreen';
import { SystemBars } from './SystemBars';

interface PreviewProps {
    store: PreviewState['store'];
    api: PreviewApi;
}

export function Preview({ store, api }: PreviewProps) {
    const { instanceId, device, services, conditions, eventLog } = useStore(store);
    const isFramed = useSyncExternalStore(subscribeToFraming, isScreenFramed);

    return (
        <ServicesContext value={services}>
            <div className="screen" data-testid="phone-screen" inert={conditions.isLocked}>
                <App key={instanceId} services={services} />
            </div>
            <div className="screen screen-overlay">
                {conditions.isLocked && <LockScreen device={device} onUnlock={() => api.setForeground(true)} />}
                {isFramed && (
                    <ThemeProvider>
                        <SystemBars conditions={conditions} />
                    </ThemeProvider>
                )}
            </div>
            {isFramed && <ControlPanel api={api} conditions={conditions} eventLog={eventLog} />}
        </ServicesContext>
    );
}
