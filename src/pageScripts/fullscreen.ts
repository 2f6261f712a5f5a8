import { addGlobalListener } from './dom/listeners';
import { nativeDocument } from './dom/nativeMembers';
import { addDeepListener } from './dom/shadowRoots';
import { HTMLVideoElement } from './globals';
import { ignoreRejection } from './ignoreRejection';

/** The video in the iOS system player, which the Fullscreen API does not report. */
let nativeFullscreenVideo: HTMLVideoElement | null = null;

export function isFullscreen(): boolean {
    return (
        (nativeDocument.fullscreenElement ?? nativeDocument.webkitFullscreenElement ?? nativeFullscreenVideo) !== null
    );
}

export function exitFullscreen(): void {
    if (nativeDocument.fullscreenElement) {
        // Each call exits one level of nested fullscreen elements.
        ignoreRejection(nativeDocument.exitFullscreen().then(exitFullscreen));
    } else if (nativeDocument.webkitFullscreenElement) {
        nativeDocument.webkitExitFullscreen?.();
    } else {
        nativeFullscreenVideo?.webkitExitFullscreen?.();
    }
}

export function observeFullscreen(onChange: () => void): void {
    function handleNativeEnd(): void {
        nativeFullscreenVideo = null;
        onChange();
    }

    addGlobalListener(window, 'fullscreenchange', onChange);
    addGlobalListener(window, 'webkitfullscreenchange', onChange);
    addDeepListener('webkitbeginfullscreen', ({ target }) => {
        if (target instanceof HTMLVideoElement) {
            nativeFullscreenVideo = target;
            // The listener is on the element because the page may detach it during fullscreen.
            target.addEventListener('webkitendfullscreen', handleNativeEnd, { once: true });
            onChange();
        }
    });
}
