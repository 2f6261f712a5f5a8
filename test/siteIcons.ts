import { PNG } from 'pngjs';

function createIconDataUrl(sizePx) {
    return `data:image/png;base64,${PNG.sync.write(new PNG({ width: sizePx, height: sizePx })).toString('base64')}`;
}

export const ICON_DATA_URL = createIconDataUrl(16);
export const OTHER_ICON_DATA_URL = createIconDataUrl(32);
/** Saved at the start of the tests' default date. */
export const STORED_ICON = { dataUrl: ICON_DATA_URL, savedAt: Date.parse('2027-03-10T00:00:00Z') };
