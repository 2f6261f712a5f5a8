import { z } from 'zod';
import type { PageEvent } from '../src/types/page';

export const SOCKET_PATH = '/remote-browser';
export const DEVICE_SCALE_FACTOR = 2;

const lengthSchema = z.int().min(1).max(4096);
const pointShape = { x: z.number(), y: z.number() };

const pageActionSchema = z.discriminatedUnion('type', [
    z.object({ type: z.literal('navigate'), url: z.url({ protocol: /^https?$/ }) }),
    z.object({ type: z.literal('traverseHistory'), offset: z.literal([-1, 1]) }),
    z.object({ type: z.literal('reload') }),
    z.object({ type: z.literal('stop') }),
    z.object({ type: z.literal('resolveNavigation'), requestId: z.string(), isAllowed: z.boolean() }),
    z.object({ type: z.literal('setPageScript'), script: z.string() }),
    z.object({ type: z.literal('runScript'), script: z.string() }),
    z.object({ type: z.literal('setDesktopSite'), isDesktopSite: z.boolean() }),
    z.object({ type: z.literal('show'), width: lengthSchema, height: lengthSchema }),
    z.object({ type: z.literal('hide') }),
    z.object({
        type: z.literal('touch'),
        phase: z.enum(['touchStart', 'touchMove', 'touchEnd', 'touchCancel']),
        /** The time of the pointer event, on the client's monotonic clock. */
        timestampMs: z.number(),
        ...pointShape,
    }),
    z.object({ type: z.literal('wheel'), deltaX: z.number(), deltaY: z.number(), ...pointShape }),
    z.object({ type: z.literal('pressKey'), key: z.string() }),
    z.object({ type: z.literal('typeText'), text: z.string() }),
]);

export const clientMessageSchema = z.discriminatedUnion('type', [
    z.object({ type: z.literal('openPage'), pageId: z.int(), script: z.string() }),
    z.object({ type: z.literal('closePage'), pageId: z.int() }),
    z.object({ type: z.literal('pageAction'), pageId: z.int(), action: pageActionSchema }),
    z.object({ type: z.literal('setOnline'), isOnline: z.boolean() }),
    z.object({ type: z.literal('clearBrowsingData') }),
]);

export type PageAction = z.infer<typeof pageActionSchema>;
export type TouchAction = Extract<PageAction, { type: 'touch' }>;
export type ClientMessage = z.infer<typeof clientMessageSchema>;

export type PageOutput =
    | { type: 'frame'; jpegBase64: string }
    | { type: 'event'; event: PageEvent }
    | { type: 'postMessage'; data: unknown }
    /** Answered by `resolveNavigation`. `requestId` is null for a scheme that Chromium does not load. */
    | { type: 'navigationRequest'; url: string; requestId: string | null }
    | { type: 'unavailable'; reason: string };

export interface ServerMessage {
    pageId: number;
    output: PageOutput;
}
