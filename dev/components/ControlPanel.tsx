import { FIXTURE_SITES } from '../fixtureSites.mts';
import type { PreviewApi } from '../previewApi';
import type { DeviceConditions } from '../previewDevice';

interface ControlPanelProps {
    api: PreviewApi;
    conditions: DeviceConditions;
    eventLog: string[];
}

interface SwitchRowProps {
    label: string;
    isOn: boolean;
    onChange(isOn: boolean): void;
}

function SwitchRow({ label, isOn, onChange }: SwitchRowProps) {
    return (
        <label>
            {label}
            <input type="checkbox" role="switch" checked={isOn} onChange={event => onChange(event.target.checked)} />
        </label>
    );
}

export function ControlPanel({ api, conditions, eventLog }: ControlPanelProps) {
    return (
        <aside className="panel" aria-label="Preview controls">
            <h1>Awhile preview</h1>
            <p>The real app on a simulated phone.</p>

            <h2>Sites</h2>
            <div className="panel-rows">
                {FIXTURE_SITES.map(({ host, description }) => (
                    <button key={host} onClick={() => api.openLink(`https://${host}/`)}>
                        {host} <small>{description}</small>
                    </button>
                ))}
            </div>

            <h2>Data and time</h2>
            <div className="panel-grid">
                <button onClick={api.loadSampleData}>Load six months of sample data</button>
                <button onClick={() => api.advanceClock(60_000)}>Skip a minute</button>
                <button onClick={api.resetData}>Reset</button>
            </div>

            <h2>Phone</h2>
            <div className="panel-rows">
                <SwitchRow
                    label="Lock the screen"
                    isOn={conditions.isLocked}
                    onChange={isOn => api.setForeground(!isOn)}
                />
                <SwitchRow
                    label="Airplane mode"
                    isOn={conditions.isAirplaneMode}
                    onChange={isOn => api.setOnline(!isOn)}
                />
                <SwitchRow
                    label="Deny notifications"
                    isOn={conditions.isNotificationPermissionDenied}
                    onChange={api.setNotificationsDenied}
                />
                <SwitchRow label="Fail writes" isOn={conditions.isStorageFailing} onChange={api.setWritesFailing} />
            </div>

            <h2>Events</h2>
            <div className="panel-log" role="log">
                {eventLog.length === 0 && <p>Sounds, vibrations and shares appear here.</p>}
                {eventLog.map((text, index) => (
                    <p key={index}>{text}</p>
                ))}
            </div>
        </aside>
    );
}
