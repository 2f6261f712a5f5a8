/** File dialogs that end as `dialog.outcome` says: 'confirmed', 'canceled' or 'failed'. */
export function createFakeFiles() {
    const savedFiles = [];
    const dialog = { outcome: 'confirmed', selectedText: '' };

    function isConfirmed() {
        if (dialog.outcome === 'failed') {
            throw new Error('Simulated file failure');
        }
        return dialog.outcome === 'confirmed';
    }

    return {
        savedFiles,
        dialog,
        async saveTextFile(file) {
            if (!isConfirmed()) {
                return false;
            }
            savedFiles.push(file);
            return true;
        },
        async openTextFile(maxByteCount) {
            if (!isConfirmed()) {
                return { kind: 'canceled' };
            }
            const text = dialog.selectedText;
            return Buffer.byteLength(text) > maxByteCount ? { kind: 'tooLarge' } : { kind: 'opened', text };
        },
    };
}
