import { readFile } from 'node:fs/promises';
import { pressButtons } from './controls';

/** Presses `buttonName`, and returns the content of the file that it saves. */
export async function downloadFile(page, buttonName) {
    const [download] = await Promise.all([page.waitForEvent('download'), pressButtons(page, buttonName)]);
    return readFile(await download.path(), 'utf8');
}

/** Presses "Restore a backup" and chooses a file that holds `text`. */
export async function chooseBackup(page, text) {
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButtons(page, 'Restore a backup')]);
    await chooser.setFiles({ name: 'renamed.txt', mimeType: 'text/plain', buffer: Buffer.from(text) });
}
