import { fireEvent, screen } from '@testing-library/react-native';
import { flushUpdates, renderApp } from './renderApp';
import { fillField, pressButtons, renderAppWithPage } from './userActions';

export async function openMenu(options = {}) {
    const app = await renderAppWithPage(options);
    await pressButtons('Menu');
    return app;
}

export async function openSettings(options = {}) {
    const app = await renderApp(options);
    await pressButtons('Settings');
    return app;
}

export async function openSettingsOverPage(options = {}) {
    const app = await openMenu(options);
    await pressButtons('Settings');
    return app;
}

export async function openSettingsScreen(rowTitle, options = {}) {
    const app = await openSettings(options);
    await pressButtons(rowTitle);
    return app;
}

/** Enters the first character of `text`, then all of it, and leaves the field. */
export function typeTime(label, text) {
    fillField(label, text.slice(0, 1));
    fillField(label, text);
    fireEvent(screen.getByLabelText(label), 'blur');
    return flushUpdates();
}
