import { screen } from '@testing-library/react-native';
import { openSettingsScreen } from '../../test/screenActions';
import {
    fillField,
    getControl,
    getHeading,
    pressButtons,
    pressControl,
    queryControl,
    renderAppWithPage,
} from '../../test/userActions';

describe('Distracting domains', () => {
    const openDistractingDomains = () =>
        openSettingsScreen('Distracting domains', { distractingDomains: ['feed.example'] });

    it('moves a typed domain from the field to the list', async () => {
        await openDistractingDomains();
        fillField('Site', 'video.example');

        await pressButtons('Add');

        expect(getControl('Remove video.example')).toBeOnTheScreen();
        expect(screen.getByLabelText('Site')).toHaveDisplayValue('');
    });

    it('marks a section from its chip', async () => {
        await openSettingsScreen('Distracting domains');
        fillField('Site', 'youtube.com');

        await pressControl('Shorts only', 'radio');
        await pressButtons('Add');

        expect(getControl('Remove YouTube Shorts')).toBeOnTheScreen();
    });

    it('truncates a domain at its start', async () => {
        await openDistractingDomains();

        expect(screen.getByText('feed.example')).toHaveProp('ellipsizeMode', 'head');
    });

    it('refuses a duplicate with a message', async () => {
        await openDistractingDomains();
        fillField('Site', 'feed.example');

        await pressButtons('Add');

        expect(screen.getByText('Already marked as distracting')).toBeOnTheScreen();
    });

    it('removes a domain', async () => {
        await openDistractingDomains();

        await pressButtons('Remove feed.example');

        expect(screen.getByText('No sites yet')).toBeOnTheScreen();
    });

    it('restores a removed domain on Undo', async () => {
        await openDistractingDomains();

        await pressButtons('Remove feed.example', 'Undo');

        expect(getControl('Remove feed.example')).toBeOnTheScreen();
    });

    it.each([
        ['most used', 'example.com'],
        ['popular', 'reddit.com'],
    ])('moves the %s site %s from the suggestions to the list', async (_, domain) => {
        const app = await renderAppWithPage();
        app.advanceClock(60_000);
        await pressButtons('Menu', 'Settings', 'Distracting domains');

        await pressButtons(`Add ${domain}`);

        expect(getControl(`Remove ${domain}`)).toBeOnTheScreen();
        expect(queryControl(`Add ${domain}`)).not.toBeOnTheScreen();
    });
});

describe('Distracting domains in strict mode', () => {
    const STRICT_LIST = { settings: { isStrictModeEnabled: true }, distractingDomains: ['feed.example'] };

    it('says beforehand that a removal waits', async () => {
        await openSettingsScreen('Distracting domains', STRICT_LIST);

        expect(screen.getByText(/removing one starts at midnight/)).toBeOnTheScreen();
    });

    it('shows a pending removal', async () => {
        await openSettingsScreen('Distracting domains', STRICT_LIST);

        await pressButtons('Remove feed.example');

        expect(screen.getByText('Unmarked at midnight')).toBeOnTheScreen();
    });

    it('cancels a pending removal', async () => {
        await openSettingsScreen('Distracting domains', STRICT_LIST);

        await pressButtons('Remove feed.example', 'Cancel the change to feed.example');

        expect(getControl('Remove feed.example')).toBeOnTheScreen();
    });

    it('asks before a one-tap addition', async () => {
        await openSettingsScreen('Distracting domains', STRICT_LIST);

        await pressButtons('Add reddit.com');

        expect(getHeading('Mark reddit.com as distracting?')).toBeOnTheScreen();
    });

    it('applies a confirmed addition at once', async () => {
        await openSettingsScreen('Distracting domains', STRICT_LIST);

        await pressButtons('Add reddit.com', 'Mark');

        expect(getControl('Remove reddit.com')).toBeOnTheScreen();
    });
});
