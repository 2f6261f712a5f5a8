import { nativeDocument } from '../dom/nativeMembers';
import { addDeepListener, getShadowRoot } from '../dom/shadowRoots';
import { HTMLVideoElement } from '../globals';
import { getRootScroller } from './scrollers';

/** Locates a player's video inside its shadow root without a traversal of the document. */
let lastPlayedVideo: HTMLVideoElement | null = null;

export function trackPlayingVideo(): void {
    addDeepListener('play', ({ target }) => {
        if (target instanceof HTMLVideoElement) {
            lastPlayedVideo = target;
        }
    });
}

/** Returns the video that covers the viewport's center and has more than half of its area. */
export function findLargeVideo(eventPath: Element[]): HTMLVideoElement | undefined {
    const { clientWidth, clientHeight } = getRootScroller();
    const roots = [nativeDocument, ...eventPath.map(getShadowRoot)];
    const videos = roots.flatMap(root => [...(root?.querySelectorAll('video') ?? [])]);
    return videos.concat(lastPlayedVideo ?? []).find(video => {
        const { left, right, top, bottom, width, height } = video.getBoundingClientRect();
        const isCentered =
            left <= clientWidth / 2 &&
            right >= clientWidth / 2 &&
            top <= clientHeight / 2 &&
            bottom >= clientHeight / 2;
        return isCentered && width * height > (clientWidth * clientHeight) / 2;
    });
}
