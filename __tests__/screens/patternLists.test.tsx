import { screen } from '@testing-library/react-native';
import { renderApp } from '../../test/renderApp';
import { fillField, getControl, getHeading, pressButtons, pressControl, queryControl } from '../../test/userActions';

const STRICT_MODE = { settings: { isStrictModeEnabled: true } };

async function openSettingsScreen(title, options = {}) {
    await renderApp(options);
    await pressButtons('Settings', title);
}

describe('Always allowed', () => {
    const ALLOWED_MESSAGES = { allowlist: ['instagram.com/direct'] };

    async function allowMessages(options = {}) {
        await openSettingsScreen('Domain limits', options);
        await pressButtons('Add');
        await pressControl('Instagram messages', 'radio');
        await pressButtons('Save');
    }

    it('adds a known section from its chip', async () => {
        await allowMessages();

        expect(getControl('Remove Instagram messages')).toBeOnTheScreen();
    });

    it('refuses an entry that would cancel a limit', async () => {
        await openSettingsScreen('Domain limits', { domainLimits: [{ domain: 'reddit.com', dailyMinutes: 30 }] });
        await pressButtons('Add');
        fillField('Site', 'reddit.com');

        await pressButtons('Save');

        expect(screen.getByText('That would cancel your limit on reddit.com')).toBeOnTheScreen();
    });

    it('removes an entry', async () => {
        await openSettingsScreen('Domain limits', ALLOWED_MESSAGES);

        await pressButtons('Remove Instagram messages');

        expect(screen.getByText('Nothing yet')).toBeOnTheScreen();
    });

    it('restores a removed entry on Undo', async () => {
        await openSettingsScreen('Domain limits', ALLOWED_MESSAGES);

        await pressButtons('Remove Instagram messages', 'Undo');

        expect(screen.getByText('instagram.com/direct')).toBeOnTheScreen();
    });

    it('lists a new entry as pending in strict mode', async () => {
        await allowMessages(STRICT_MODE);

        expect(screen.getByText('Becomes always allowed at midnight')).toBeOnTheScreen();
    });

    it('drops a pending entry on Cancel', async () => {
        await allowMessages(STRICT_MODE);

        await pressButtons('Cancel the change to Instagram messages');

        expect(screen.getByText('Nothing yet')).toBeOnTheScreen();
    });

    it('confirms a removal instead of offering Undo in strict mode', async () => {
        await openSettingsScreen('Domain limits', { ...ALLOWED_MESSAGES, ...STRICT_MODE });

        await pressButtons('Remove Instagram messages', 'Remove');

        expect(screen.getByText('Removed Instagram messages')).toBeOnTheScreen();
        expect(queryControl('Undo')).not.toBeOnTheScreen();
    });
});

describe('Distracting domains', () => {
    const STRICT_LIST = { ...STRICT_MODE, distractingDomains: ['feed.example'] };

    it('marks a section from its chip', async () => {
        await openSettingsScreen('Distracting domains');
        fillField('Site', 'youtube.com');

        await pressControl('Shorts only', 'radio');
        await pressButtons('Add');

        expect(getControl('Remove YouTube Shorts')).toBeOnTheScreen();
    });

    it('says beforehand that a removal waits in strict mode', async () => {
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

    it('asks before a one-tap addition in strict mode', async () => {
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
