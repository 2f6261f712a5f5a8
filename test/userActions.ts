import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { flushUpdates, renderApp } from './renderApp';
import { completeLoad } from './webView/engine';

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

export function getHeading(name) {
    return screen.getByRole('heading', { name });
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

/** The bar, or its text field while the editor is open. */
export function getAddressBar() {
    return screen.getByLabelText(ADDRESS_LABEL);
}

export function openAddressEditor() {
    fireEvent.press(getAddressBar());
}

export function typeAddress(text) {
    openAddressEditor();
    fillField(ADDRESS_LABEL, text);
}

export function submitAddress(text) {
    typeAddress(text);
    fireEvent(getAddressBar(), 'submitEditing');
}

export function loadPage(address, title = '') {
    submitAddress(address);
    completeLoad({ title });
}

/**
 * Like `renderApp`, with `options.initialUrl`, by default example.com, loaded under the title "Example".
 * That is a link from another app, so the tab's `opener` is 'app'.
 */
export async function renderAppWithPage(options = {}) {
    const app = await renderApp({ initialUrl: 'https://example.com/', ...options });
    completeLoad({ title: 'Example' });
    return app;
}

/** Android only: iOS has no system Back. */
export function pressSystemBack() {
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    return flushUpdates();
}
