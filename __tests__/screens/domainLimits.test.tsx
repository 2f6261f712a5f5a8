import { screen } from '@testing-library/react-native';
import { createTotal } from '../../test/factories';
import { flushUpdates, renderApp } from '../../test/renderApp';
import { createStoreWithDays } from '../../test/storage/usageStore';
import { fillField, getControl, getHeading, pressButtons, pressControl, queryControl } from '../../test/userActions';

const TEN_MINUTE_LIMIT = { domainLimits: [{ domain: 'example.com', dailyMinutes: 10 }] };

async function openBlankForm() {
    await renderApp();
    await pressButtons('Limit a site', 'Add a limit');
}

async function openEditForm(options = {}) {
    const app = await renderApp({ ...TEN_MINUTE_LIMIT, ...options });
    await pressButtons('Limits', 'example.com');
    return app;
}

describe('adding a limit', () => {
    it('lists the normalized domain with the selected minutes', async () => {
        await openBlankForm();

        fillField('Site', ' WWW.Example.com ');
        await pressControl('15 min', 'radio');
        await pressButtons('Save');

        expect(getControl('example.com, 0 of 15 min')).toBeOnTheScreen();
    });

    it('saves nothing on Cancel', async () => {
        await openBlankForm();
        fillField('Site', 'example.com');

        await pressButtons('Cancel');

        expect(getHeading('No limits yet')).toBeOnTheScreen();
    });

    it('keeps invalid text in the form, with a message', async () => {
        await openBlankForm();
        fillField('Site', 'example');

        await pressButtons('Save');

        expect(screen.getByLabelText('Site')).toHaveDisplayValue('example');
        expect(screen.getByText('A site needs a dot, like example.com')).toBeOnTheScreen();
    });

    it('offers the domain of a rejected URL', async () => {
        await openBlankForm();
        fillField('Site', 'https://example.com/feed');
        await pressButtons('Save');

        await pressButtons('Use example.com', 'Save');

        expect(getControl('example.com, 0 of 30 min')).toBeOnTheScreen();
    });

    it('offers the parent of a mobile host', async () => {
        await openBlankForm();

        fillField('Site', 'm.example.com');

        expect(getControl('Use example.com')).toBeOnTheScreen();
    });

    it('fills the form from a popular site', async () => {
        await renderApp();

        await pressButtons('Limit a site', 'Add reddit.com');

        expect(screen.getByLabelText('Site')).toHaveDisplayValue('reddit.com');
    });

    it('takes one tap for a suggestion from the last seven days', async () => {
        const store = createStoreWithDays([{ date: '2027-03-09', totals: [createTotal('feed.example', 1200)] }]);
        await renderApp({ store });

        await pressButtons('Limit a site', 'Limit feed.example to 15 min');

        expect(getControl('feed.example, 0 of 15 min')).toBeOnTheScreen();
    });
});

describe('editing a limit', () => {
    async function raiseForToday(options = {}) {
        const app = await openEditForm(options);
        await pressControl('30 min', 'radio');
        await pressControl('Today only', 'radio');
        await pressButtons('Save');
        return app;
    }

    it('switches it off', async () => {
        await openEditForm();

        await pressControl('Block when used up', 'switch');
        await pressButtons('Save');

        expect(getControl('example.com, 10 min a day, Off')).toBeOnTheScreen();
    });

    it('deletes it', async () => {
        await openEditForm();

        await pressButtons('Delete limit');

        expect(getHeading('No limits yet')).toBeOnTheScreen();
    });

    it('restores it on Undo', async () => {
        await openEditForm();

        await pressButtons('Delete limit', 'Undo');

        expect(getControl('example.com, 0 of 10 min')).toBeOnTheScreen();
    });

    it('defaults a raise to "Every day"', async () => {
        await openEditForm();

        await pressButtons('Increase daily limit');

        expect(getControl('Every day', 'radio')).toBeChecked();
    });

    it('does not offer "Today only" for a reduction', async () => {
        await openEditForm();

        await pressButtons('Decrease daily limit');

        expect(queryControl('Today only', 'radio')).not.toBeOnTheScreen();
    });

    it('shows a today-only raise on its row', async () => {
        await raiseForToday();

        expect(getControl('example.com, 0 of 30 min')).toHaveTextContent(/Today only · back to 10 min at midnight/);
    });

    it('keeps a raise today-only when the form is saved unchanged', async () => {
        const app = await raiseForToday({ time: '2027-03-10T23:59:00Z' });

        await pressButtons('example.com', 'Save');
        app.advanceClock(60_000);
        await flushUpdates();

        expect(getControl('example.com, 0 of 10 min')).toBeOnTheScreen();
    });
});

describe('editing a limit in strict mode', () => {
    const STRICT_MODE = { settings: { isStrictModeEnabled: true } };

    it('says that a raise is deferred', async () => {
        await openEditForm(STRICT_MODE);

        await pressButtons('Increase daily limit');

        expect(screen.getByText(/this change starts at midnight/)).toBeOnTheScreen();
    });

    it('does not offer "Today only" for a raise', async () => {
        await openEditForm(STRICT_MODE);

        await pressButtons('Increase daily limit');

        expect(queryControl('Today only', 'radio')).not.toBeOnTheScreen();
    });

    it('makes the domain read-only', async () => {
        await openEditForm(STRICT_MODE);

        expect(screen.getByLabelText('Site')).toHaveProp('readOnly', true);
    });

    it.each([
        ['Changes to 30 min a day at midnight', '30 min', 'radio'],
        ['Switches off at midnight', 'Block when used up', 'switch'],
    ])('keeps the limit and shows the pending change "%s"', async (expectedText, controlName, role) => {
        await openEditForm(STRICT_MODE);

        await pressControl(controlName, role);
        await pressButtons('Save');

        expect(getControl('example.com, 0 of 10 min')).toBeOnTheScreen();
        expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });

    it('shows a pending deletion', async () => {
        await openEditForm(STRICT_MODE);

        await pressButtons('Delete limit', 'Delete');

        expect(screen.getByText('Deleted at midnight')).toBeOnTheScreen();
    });

    it('cancels a pending change', async () => {
        await openEditForm(STRICT_MODE);
        await pressButtons('Delete limit', 'Delete');

        await pressButtons('Cancel the change to example.com');

        expect(screen.queryByText('Deleted at midnight')).not.toBeOnTheScreen();
    });
});
