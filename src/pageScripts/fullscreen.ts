import { addGlobalListener } from './dom/listeners';
import { addDeepListener } from './dom/shadowRoots';
import { ignoreRejection } from './ignoreRejection';

/** The video in the iOS system player, which the Fullscreen API does not report. */
let nativeFullscreenVideo: HTMLVideoElement | null = null;

export function isFullscreen(): boolean {
    return Boolean(document.fullscreenElement ?? document.webkitFullscreenElement ?? nativeFullscreenVideo);
}

export function exitFullscreen(): void {
    if (document.fullscreenElement) {
        // Each call exits one level of nested fullscreen elements.
        ignoreRejection(document.exitFullscreen().then(exitFullscreen));
    } else if (document.webkitFullscreenElement) {
        document.webkitExitFullscreen?.();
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
