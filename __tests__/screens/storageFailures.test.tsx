import { screen } from '@testing-library/react-native';
import { createFakeStore } from '../../dev/fakeStore';
import { launchApp, renderApp } from '../../test/renderApp';
import { openSettings } from '../../test/screenActions';
import { getControl, getHeading, pressButtons, pressControl, renderAppWithPage } from '../../test/userActions';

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

describe('Settings after a storage failure', () => {
    async function failSettingWrite() {
        const app = await openSettings();
        app.device.store.setWritesFailing(true);
        await pressControl('Grayscale', 'switch');
        return app;
    }

    async function openUnreadSessionLimit() {
        const store = createFakeStore([['sessionLimit', '{"minutes":45,"sound":"bell","repeatEveryMin":0}']]);
        store.setFailingReads(/sessionLimit/);
        const app = await openSettings({ store });
        await pressButtons('Session limit, Couldn’t be read');
        return app;
    }

    it('keeps an unsaved change', async () => {
        await failSettingWrite();

        expect(getControl('Grayscale', 'switch')).toBeChecked();
    });

    it('says that a change is unsaved', async () => {
        await failSettingWrite();

        expect(getHeading('Changes aren’t being saved')).toBeOnTheScreen();
    });

    it('hides the notice once Retry has saved the change', async () => {
        const app = await failSettingWrite();
        app.device.store.setWritesFailing(false);

        await pressButtons('Retry');

        expect(screen.queryByText('Changes aren’t being saved')).not.toBeOnTheScreen();
    });

    it('replaces the controls of an unread setting with a notice', async () => {
        await openUnreadSessionLimit();

        expect(getHeading('Couldn’t read some of your data')).toBeOnTheScreen();
        expect(screen.queryAllByRole('radio')).toHaveLength(0);
    });

    it('shows the stored value once Retry has read it', async () => {
        const app = await openUnreadSessionLimit();
        app.device.store.setFailingReads(null);

        await pressButtons('Retry');

        expect(screen.getByText('45 min')).toBeOnTheScreen();
    });

    it('shows Welcome once Retry has read the settings of a fresh install', async () => {
        const store = createFakeStore();
        store.setFailingReads(/^settings$/);
        await launchApp({ store });
        await pressButtons('Settings');
        store.setFailingReads(null);

        await pressButtons('Retry');

        expect(getControl('Just browse')).toBeOnTheScreen();
    });
});
