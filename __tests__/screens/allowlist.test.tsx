import { screen } from '@testing-library/react-native';
import { openSettingsScreen } from '../../test/screenActions';
import { fillField, getControl, pressButtons, pressControl, queryControl } from '../../test/userActions';

const STRICT_MODE = { settings: { isStrictModeEnabled: true } };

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
