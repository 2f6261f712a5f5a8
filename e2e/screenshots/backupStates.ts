import { getControl, pressButtons } from '../controls';
import { chooseBackup, downloadFile } from '../files';
import { createSettingsState, openSettings, STRICT } from './stateActions';
import { SAMPLE } from './stateInputs';

const SNACKBAR_DURATION_MS = 6000;

/** Saves a backup of `options` and opens it again. */
function createConfirmationState(options, editText = text => text) {
    return async (page, preview) => {
        await createSettingsState(options)(page, preview);
        const backupText = await downloadFile(page, 'Save a backup');
        await preview.advanceClock(SNACKBAR_DURATION_MS);
        await chooseBackup(page, editText(backupText));
        await page.getByRole('heading', { name: /restore/i }).waitFor();
    };
}

function addWarnings(text) {
    const backup = JSON.parse(text);
    backup.entries.settings.isStrictModeEnabled = true;
    backup.entries['totals:2025-01-01'] = [['example.com', 60, 0, 0, 0]];
    backup.entries.bookmarks = Array.from({ length: 500 }, (_, index) => ({
        url: `https://example.com/${index}`,
        title: '',
    }));
    return JSON.stringify(backup);
}

export const BACKUP_STATES = {
    'backup-saved': async (page, preview) => {
        await openSettings(page, preview);
        await downloadFile(page, 'Save a backup');
        await getControl(page, 'About').scrollIntoViewIfNeeded();
    },
    'backup-progress': async (page, preview) => {
        await openSettings(page, preview);
        await Promise.all([page.waitForEvent('filechooser'), pressButtons(page, 'Restore a backup')]);
        await getControl(page, 'About').scrollIntoViewIfNeeded();
    },
    'backup-confirmation': createConfirmationState(SAMPLE),
    'backup-confirmation-strict': createConfirmationState(STRICT),
    'backup-confirmation-warnings': createConfirmationState(SAMPLE, addWarnings),
    'backup-truncated': createConfirmationState(SAMPLE, text => text.slice(0, 1000)),
};
