import type { Files, OpenFileResult, TextFile } from '../src/types/files';

async function saveTextFile({ name, mimeType, text, hasByteOrderMark }: TextFile): Promise<boolean> {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([hasByteOrderMark ? '\ufeff' : '', text], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
    return true;
}

function chooseFile(): Promise<File | undefined> {
    return new Promise(resolve => {
        const input = document.createElement('input');
        input.type = 'file';
        input.addEventListener('change', () => resolve(input.files?.[0]));
        input.addEventListener('cancel', () => resolve(undefined));
        input.click();
    });
}

async function openTextFile(maxByteCount: number): Promise<OpenFileResult> {
    const file = await chooseFile();
    if (!file) {
        return { kind: 'canceled' };
    }
    return file.size > maxByteCount ? { kind: 'tooLarge' } : { kind: 'opened', text: await file.text() };
}

/** Saves through the browser's download, and opens through its file chooser. */
export function createPreviewFiles(): Files {
    return { saveTextFile, openTextFile };
}
