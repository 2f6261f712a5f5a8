import { z } from 'zod';
import { MAX_ADDRESS_LENGTH, MAX_PAGE_MESSAGE_LENGTH, MAX_TITLE_LENGTH } from '../../constants/limits';
import type { PageMessage } from '../../types/pageScript';
import { parsePostedJson } from './parsePostedJson';

/** Hermes has this global, but React Native's types omit it. */
declare const atob: (base64Text: string) => string;

/** Far more than a user scrolls between two messages. */
const MAX_SCREEN_COUNT = 50;
const MAX_ICON_SIZE_PX = 128;
const PNG_DATA_URL_PATTERN = /^data:image\/png;base64,([A-Za-z0-9+/]{32})[A-Za-z0-9+/]*={0,2}$/;
/** The PNG signature, and the length and type of the IHDR chunk. The width and the height follow, 4 bytes each. */
const PNG_HEADER_PREFIX = '\x89PNG\r\n\x1a\n\0\0\0\rIHDR';

function isIconSize(bigEndianBytes: string): boolean {
    const sizePx = [...bigEndianBytes].reduce((value, byte) => value * 256 + byte.charCodeAt(0), 0);
    return sizePx > 0 && sizePx <= MAX_ICON_SIZE_PX;
}

/** A small file can declare dimensions whose decoding exhausts the memory. */
function isIconDataUrl(dataUrl: string): boolean {
    const header = atob(PNG_DATA_URL_PATTERN.exec(dataUrl)?.[1] ?? '');
    return header.startsWith(PNG_HEADER_PREFIX) && isIconSize(header.slice(16, 20)) && isIconSize(header.slice(20));
}

function createTruncatedSchema(maxLength: number) {
    return z.string().transform(text => text.slice(0, maxLength));
}

const countSchema = z.int().nonnegative();
const screenCountSchema = z.number().nonnegative().max(MAX_SCREEN_COUNT);

const pageMessageSchema: z.ZodType<PageMessage> = z.discriminatedUnion('type', [
    z.object({
        type: z.literal('documentStart'),
        navigationKind: z.enum(['push', 'replace', 'traverse', 'reload']).nullable().default(null),
    }),
    z.object({
        type: z.literal('historyChange'),
        kind: z.enum(['push', 'replace', 'traverse']),
        url: createTruncatedSchema(MAX_ADDRESS_LENGTH),
    }),
    z.object({ type: z.literal('title'), title: createTruncatedSchema(MAX_TITLE_LENGTH) }),
    z.object({ type: z.literal('playback'), isAudible: z.boolean(), playedMs: z.number().nonnegative() }),
    z.object({ type: z.literal('fullscreen'), isFullscreen: z.boolean() }),
    z.object({ type: z.literal('findResult'), matchCount: countSchema, matchIndex: countSchema, isFinal: z.boolean() }),
    z
        .object({
            type: z.literal('scroll'),
            screenCount: screenCountSchema,
            videoScreenCount: screenCountSchema,
            direction: z.enum(['down', 'up']),
        })
        .refine(({ screenCount, videoScreenCount }) => videoScreenCount <= screenCount),
    z.object({ type: z.literal('typedText'), hasTypedText: z.boolean() }),
    z.object({ type: z.literal('bottomTextField'), hasBottomTextField: z.boolean() }),
    z.object({ type: z.literal('tap') }),
    z.object({
        type: z.literal('linkLongPress'),
        url: z
            .string()
            .max(MAX_ADDRESS_LENGTH)
            .regex(/^https?:\/\/\S+$/),
        text: createTruncatedSchema(MAX_TITLE_LENGTH),
    }),
    z.object({ type: z.literal('icon'), dataUrl: z.string().refine(isIconDataUrl) }),
]);

export function parsePageMessage(data: unknown): PageMessage | null {
    return parsePostedJson(data, pageMessageSchema, MAX_PAGE_MESSAGE_LENGTH);
}
