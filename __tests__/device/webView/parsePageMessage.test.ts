import fc from 'fast-check';
import { PNG } from 'pngjs';
import { parsePageMessage } from '../../../src/device/webView/parsePageMessage';
import { getRunParameters } from '../../../test/runParameters';

const RUN_PARAMETERS = getRunParameters(1000);

function createPngDataUrl(width: number, height: number): string {
    return `data:image/png;base64,${PNG.sync.write(new PNG({ width, height })).toString('base64')}`;
}

describe('parsePageMessage', () => {
    it.each([
        { type: 'documentStart', navigationKind: 'reload' },
        { type: 'historyChange', kind: 'push', url: 'https://example.com/post' },
        { type: 'scroll', screenCount: 1.5, videoScreenCount: 1, direction: 'down' },
        { type: 'typedText', hasTypedText: true },
        { type: 'tap' },
        { type: 'linkLongPress', url: 'https://example.com/post', text: 'Post' },
        { type: 'icon', dataUrl: createPngDataUrl(64, 64) },
        { type: 'title', title: 'Inbox' },
        { type: 'playback', isAudible: true, playedMs: 5000.5 },
        { type: 'fullscreen', isFullscreen: false },
        { type: 'findResult', matchCount: 3, matchIndex: 0, isFinal: true },
    ])('accepts a $type message', message => {
        expect(parsePageMessage(JSON.stringify(message))).toEqual(message);
    });

    it.each([
        ['a value that is not a string', { type: 'documentStart' }],
        ['invalid JSON', '{"type":'],
        ['JSON null', 'null'],
        ['an unknown type', '{"type":"commit"}'],
        ['a missing field', '{"type":"playback","isAudible":true}'],
        ['a field of another type', '{"type":"fullscreen","isFullscreen":"true"}'],
        ['a negative playedMs', '{"type":"playback","isAudible":true,"playedMs":-1}'],
        ['an infinite playedMs', '{"type":"playback","isAudible":true,"playedMs":1e999}'],
        ['a negative matchIndex', '{"type":"findResult","matchCount":1,"matchIndex":-1,"isFinal":true}'],
        ['a fractional matchCount', '{"type":"findResult","matchCount":1.5,"matchIndex":0,"isFinal":true}'],
    ])('rejects %s', (_name, data) => {
        expect(parsePageMessage(data)).toBeNull();
    });

    it.each([
        { screenCount: -1 },
        { screenCount: 51 },
        { screenCount: '1' },
        { screenCount: null },
        { videoScreenCount: -1 },
        { videoScreenCount: 2 },
        { direction: 'left' },
    ])('rejects a scroll message with %j', fields => {
        const message = { type: 'scroll', screenCount: 1, videoScreenCount: 0, direction: 'down', ...fields };

        expect(parsePageMessage(JSON.stringify(message))).toBeNull();
    });

    it.each([
        ['a script URL', 'javascript:alert(1)//https://example.com'],
        ['a line break', 'https://example.com/\nhttps://bank.example'],
        ['8,193 characters', 'https://example.com/'.padEnd(8193, 'a')],
    ])('rejects a link with %s', (_name, url) => {
        expect(parsePageMessage(JSON.stringify({ type: 'linkLongPress', url, text: '' }))).toBeNull();
    });

    it.each([
        ['a remote URL', 'https://example.com/icon.png'],
        ['another media type', createPngDataUrl(64, 64).replace('png', 'svg+xml')],
        ['no PNG signature', `data:image/png;base64,${'A'.repeat(64)}`],
        ['characters outside base64', `${createPngDataUrl(64, 64)}"><script>`],
        ['a width of 129 px', createPngDataUrl(129, 64)],
        ['a height of 4,096 px', createPngDataUrl(1, 4096)],
    ])('rejects an icon with %s', (_name, dataUrl) => {
        expect(parsePageMessage(JSON.stringify({ type: 'icon', dataUrl }))).toBeNull();
    });

    it('truncates the URL of a history change at 8,192 characters', () => {
        const url = 'https://example.com/'.padEnd(8193, 'a');

        expect(parsePageMessage(JSON.stringify({ type: 'historyChange', kind: 'push', url }))?.url).toHaveLength(8192);
    });

    it('removes unknown fields', () => {
        expect(parsePageMessage('{"type":"documentStart","url":"https://example.com"}')).toEqual({
            type: 'documentStart',
            navigationKind: null,
        });
    });

    it('truncates a title at 300 characters', () => {
        const data = JSON.stringify({ type: 'title', title: 'a'.repeat(301) });

        expect(parsePageMessage(data)).toEqual({ type: 'title', title: 'a'.repeat(300) });
    });

    it('accepts a message of 16,384 characters', () => {
        expect(parsePageMessage('{"type":"tap"}'.padEnd(16_384))).toEqual({ type: 'tap' });
    });

    it('drops a message of 16,385 characters', () => {
        expect(parsePageMessage('{"type":"tap"}'.padEnd(16_385))).toBeNull();
    });

    it('returns null for arbitrary data', () => {
        fc.assert(
            fc.property(fc.oneof(fc.anything(), fc.json()), data => parsePageMessage(data) === null),
            RUN_PARAMETERS,
        );
    });

    it('accepts an arbitrary playedMs only if it is a finite, non-negative number', () => {
        fc.assert(
            fc.property(fc.oneof(fc.double(), fc.jsonValue()), playedMs => {
                const message = parsePageMessage(JSON.stringify({ type: 'playback', isAudible: true, playedMs }));

                expect(message !== null).toBe(Number.isFinite(playedMs) && Number(playedMs) >= 0);
            }),
            RUN_PARAMETERS,
        );
    });
});
