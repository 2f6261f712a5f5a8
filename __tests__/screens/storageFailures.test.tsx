import { screen } from '@testing-library/react-native';
import { createFakeStore } from '../../dev/fakeStore';
import { renderApp } from '../../test/renderApp';
import { pressButtons, pressControl, renderAppWithPage } from '../../test/userActions';

const SAVE_FAILURE = /^Couldn’t save that/;

describe('while writes fail', () => {
    it.each([
        ['a bookmark', () => pressButtons('Bookmark')],
        ['a limit', () => pressButtons('Limit this site', 'Save')],
        ['a distracting site', () => pressControl('Distracting', 'switch')],
    ])('adding %s says so on that screen', async (_name, addItem) => {
        const app = await renderAppWithPage();
        app.device.store.setWritesFailing(true);
        await pressButtons('Menu');

        await addItem();

        expect(screen.getByText(SAVE_FAILURE)).toBeOnTheScreen();
    });
});

describe('limits that have lost their last character', () => {
    const renderWithTruncatedLimits = () => renderApp({ store: createFakeStore([['domainLimits', '[{"id":"1"}']]) });

    it('are reported', async () => {
        await renderWithTruncatedLimits();

        expect(screen.getByText(/Please check your limits\./)).toBeOnTheScreen();
    });

    it('are no longer reported after OK', async () => {
        await renderWithTruncatedLimits();

        await pressButtons('OK');

        expect(screen.queryByText('Some saved data was damaged')).toBeNull();
    });
});

describe('while the settings cannot be read', () => {
    it('the Notifications switch says so', async () => {
        const store = createFakeStore([['formatVersion', '2']]);
        store.setFailingReads(/^settings$/);
        await renderApp({ store });

        await pressButtons('Settings');

        expect(screen.getByLabelText('Notifications, Couldn’t be read')).toBeOnTheScreen();
    });
});
