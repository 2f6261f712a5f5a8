import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { flushUpdates } from './renderApp';
import { completeLoad } from './webViewEngine';

const ADDRESS_LABEL = 'Search or enter address';

/** Matches `name`, alone or as the title of a row, whose name also holds its description. */
function createNamePattern(name) {
    return new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(, |$)`);
}

export function getControl(name, role = 'button') {
    return screen.getByRole(role, { name: createNamePattern(name) });
}

export function queryControl(name, role = 'button') {
    return screen.queryByRole(role, { name: createNamePattern(name) });
}

export async function pressControl(name, role) {
    fireEvent.press(getControl(name, role));
    await flushUpdates();
}

export async function pressButtons(...names) {
    for (const name of names) {
        await pressControl(name, 'button');
    }
}

export function fillField(label, text) {
    fireEvent.changeText(screen.getByLabelText(label), text);
}

export function submitAddress(text) {
    fireEvent.press(screen.getByLabelText(ADDRESS_LABEL));
    fillField(ADDRESS_LABEL, text);
    fireEvent(screen.getByLabelText(ADDRESS_LABEL), 'submitEditing');
}

export function loadPage(address, title = '') {
    submitAddress(address);
    completeLoad({ title });
}

/** Android only: iOS has no system Back. */
export function pressSystemBack() {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    return flushUpdates();
}
