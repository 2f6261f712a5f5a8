import { MAX_PAGE_MESSAGE_LENGTH } from '../constants/limits';
import type { PageMessage } from '../types/pageScript';
import { nativeDocument } from './dom/nativeMembers';
import { Image, JSON, Math, Number, Promise, setTimeout } from './globals';
import { drawOpaqueIcon } from './iconCanvas';
import { postPageMessage } from './postPageMessage';

const ICON_SIZE_PX = 64;
/** A PNG of this size fits a page message even if it does not compress. */
const FALLBACK_ICON_SIZE_PX = 48;
const MAX_DECLARED_ICON_COUNT = 4;
const LOAD_TIMEOUT_MS = 5000;

export async function reportIcon(): Promise<void> {
    for (const url of findIconUrls()) {
        try {
            const image = await loadImage(url);
            const message = createIconMessage(image, ICON_SIZE_PX);
            const isTooLong = JSON.stringify(message).length > MAX_PAGE_MESSAGE_LENGTH;
            postPageMessage(isTooLong ? createIconMessage(image, FALLBACK_ICON_SIZE_PX) : message);
            return;
        } catch {
            // The icon is missing or blank, or CORS or the Content Security Policy forbids reading it.
        }
    }
}

function findIconUrls(): string[] {
    const links = nativeDocument.querySelectorAll<HTMLLinkElement>('link[rel~=icon],link[rel^=apple-touch-icon]');
    const declaredUrls = [...links]
        .sort((first, second) => getUsableSizePx(second) - getUsableSizePx(first))
        .slice(0, MAX_DECLARED_ICON_COUNT)
        .map(link => link.href);
    return [...declaredUrls, `${location.origin}/favicon.ico`];
}

function getUsableSizePx({ rel, type, href, sizes }: HTMLLinkElement): number {
    const isLargeOrScalable = /apple/i.test(rel) || /[./]svg\b/.test(`${type} ${href}`);
    return isLargeOrScalable ? ICON_SIZE_PX : Math.min(Number.parseInt(sizes.value) || 0, ICON_SIZE_PX);
}

function loadImage(url: string): Promise<HTMLImageElement> {
    return new Promise((resolve, reject) => {
        const image = new Image();
        image.crossOrigin = 'anonymous';
        image.onload = () => resolve(image);
        image.onerror = reject;
        image.src = url;
        setTimeout(reject, LOAD_TIMEOUT_MS);
    });
}

function createIconMessage(image: HTMLImageElement, sizePx: number): PageMessage {
    return { type: 'icon', dataUrl: drawOpaqueIcon(image, sizePx).toDataURL() };
}
