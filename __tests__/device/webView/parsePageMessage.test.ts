import fc from 'fast-check';
import { parsePageMessage } from '../../../src/device/webView/parsePageMessage';
import { getRunParameters } from '../../../test/runParameters';

const RUN_PARAMETERS = getRunParameters(1000);

describe('parsePageMessage', () => {
    it.each([
        { type: 'documentStart' },
        { type: 'title', title: 'Inbox' },
        { type: 'playback', isAudible: true, playedMs: 5000.5 },
        { type: 'fullscreen', isFullscreen: false },
        { type: 'findResult', matchCount: 3, matchIndex: 0 },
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
        ['a negative matchIndex', '{"type":"findResult","matchCount":1,"matchIndex":-1}'],
        ['a fractional matchCount', '{"type":"findResult","matchCount":1.5,"matchIndex":0}'],
    ])('rejects %s', (_name, data) => {
        expect(parsePageMessage(data)).toBeNull();
    });

    it('removes unknown fields', () => {
        expect(parsePageMessage('{"type":"documentStart","url":"https://example.com"}')).toEqual({
            type: 'documentStart',
        });
    });

    it('truncates a title at 300 characters', () => {
        const data = JSON.stringify({ type: 'title', title: 'a'.repeat(301) });

        expect(parsePageMessage(data)).toEqual({ type: 'title', title: 'a'.repeat(300) });
    });

    it('accepts a message of 16,384 characters', () => {
        expect(parsePageMessage('{"type":"documentStart"}'.padEnd(16_384))).toEqual({ type: 'documentStart' });
    });

    it('drops a message of 16,385 characters', () => {
        expect(parsePageMessage('{"type":"documentStart"}'.padEnd(16_385))).toBeNull();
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
