import { NativeModules } from 'react-native';
import { createPhoneFiles } from '../../src/device/files';

const { NativeDevice, RNDocumentPicker } = NativeModules;
const { saveTextFile, openTextFile } = createPhoneFiles();

const FILE = { name: 'usage.csv', mimeType: 'text/csv', text: 'Date', hasByteOrderMark: true };
const URI = 'content://documents/1';
const CANCELLATION = { code: 'OPERATION_CANCELED' };

describe('saveTextFile', () => {
    it('resolves to true once the document is written', async () => {
        RNDocumentPicker.writeDocuments.mockResolvedValueOnce([{ uri: URI, error: null }]);

        expect(await saveTextFile(FILE)).toBe(true);
    });

    it('resolves to false if the user cancels', async () => {
        RNDocumentPicker.writeDocuments.mockRejectedValueOnce(CANCELLATION);

        expect(await saveTextFile(FILE)).toBe(false);
    });

    it('rejects if the result has an error', async () => {
        RNDocumentPicker.writeDocuments.mockResolvedValueOnce([{ uri: URI, error: 'No data was copied' }]);

        await expect(saveTextFile(FILE)).rejects.toThrow('No data was copied');
    });

    it.each([
        ['success', () => Promise.resolve([{ uri: URI, error: null }])],
        ['cancellation', () => Promise.reject(CANCELLATION)],
        ['failure', () => Promise.reject(new Error('ENOSPC'))],
    ])('deletes the temporary file after a %s', async (_name, writeDocuments) => {
        RNDocumentPicker.writeDocuments.mockImplementationOnce(writeDocuments);

        await Promise.allSettled([saveTextFile(FILE)]);

        expect(NativeDevice.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
    });
});

describe('openTextFile', () => {
    it.each([
        ['{}', { kind: 'opened', text: '{}' }],
        ['', { kind: 'opened', text: '' }],
        [null, { kind: 'tooLarge' }],
    ])('maps a read of %j, from a file of unknown size, to %j', async (text, expectedResult) => {
        RNDocumentPicker.pick.mockResolvedValueOnce([{ uri: URI, size: null }]);
        NativeDevice.readTextFile.mockResolvedValueOnce(text);

        expect(await openTextFile(10)).toEqual(expectedResult);
    });

    it('does not read a file whose size is over maxByteCount', async () => {
        RNDocumentPicker.pick.mockResolvedValueOnce([{ uri: URI, size: 11 }]);

        await openTextFile(10);

        expect(NativeDevice.readTextFile).not.toHaveBeenCalled();
    });

    it('reports a cancellation', async () => {
        RNDocumentPicker.pick.mockRejectedValueOnce(CANCELLATION);

        expect(await openTextFile(10)).toEqual({ kind: 'canceled' });
    });

    it('releases its access to a file that cannot be read', async () => {
        RNDocumentPicker.pick.mockResolvedValueOnce([{ uri: URI, size: 2 }]);
        NativeDevice.readTextFile.mockRejectedValueOnce(new Error('EIO'));

        await Promise.allSettled([openTextFile(10)]);

        expect(RNDocumentPicker.releaseSecureAccess).toHaveBeenCalledWith([URI]);
    });
});
