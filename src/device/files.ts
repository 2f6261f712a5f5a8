import { errorCodes, isErrorWithCode, pick, releaseSecureAccess, saveDocuments } from '@react-native-documents/picker';
import NativeDevice from '../../specs/NativeDevice';
import type { Files, OpenFileResult, TextFile } from '../types/files';

function ignoreCancellation(error: unknown): null {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
    }
    throw error;
}

async function saveTextFile({ name, mimeType, text, hasByteOrderMark }: TextFile): Promise<boolean> {
    try {
        const uri = await NativeDevice.writeTemporaryFile(name, text, hasByteOrderMark);
        const options = { sourceUris: [uri], fileName: name, mimeType, copy: true };
        const documents = await saveDocuments(options).catch(ignoreCancellation);
        // Android reports a copy that wrote nothing in `error`, without rejecting.
        if (documents?.[0].error) {
            throw new Error(`saveDocuments failed for ${name}: ${documents[0].error}`);
        }
        return documents !== null;
    } finally {
        NativeDevice.deleteTemporaryFiles();
    }
}

async function openTextFile(maxByteCount: number): Promise<OpenFileResult> {
    // 'open' makes no copy. There is no `type`, because a renamed or forwarded file can have any.
    const documents = await pick({ mode: 'open' }).catch(ignoreCancellation);
    if (!documents) {
        return { kind: 'canceled' };
    }
    const [{ uri, size }] = documents;
    try {
        // A provider may report no `size`, so `readTextFile` has the same limit.
        const text = (size ?? 0) > maxByteCount ? null : await NativeDevice.readTextFile(uri, maxByteCount);
        return typeof text === 'string' ? { kind: 'opened', text } : { kind: 'tooLarge' };
    } finally {
        await releaseSecureAccess([uri]);
    }
}

export function createPhoneFiles(): Files {
    return { saveTextFile, openTextFile };
}
