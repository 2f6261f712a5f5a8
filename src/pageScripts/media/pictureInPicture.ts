import { addDeepListener } from '../dom/shadowRoots';
import { Document, DOMException, HTMLVideoElement, Object, Promise } from '../globals';

const PRESENTATION_MODE = 'picture-in-picture';

/** A picture-in-picture window would show video in color and above the Blocked screen. */
export function disablePictureInPicture(): void {
    const videoPrototype = HTMLVideoElement.prototype;

    if ('pictureInPictureEnabled' in Document.prototype) {
        Object.defineProperty(Document.prototype, 'pictureInPictureEnabled', { get: () => false });
        videoPrototype.requestPictureInPicture = () =>
            Promise.reject(new DOMException('Picture-in-picture is disabled.', 'NotSupportedError'));
    }

    const { webkitSetPresentationMode, webkitSupportsPresentationMode } = videoPrototype;
    if (webkitSetPresentationMode && webkitSupportsPresentationMode) {
        videoPrototype.webkitSupportsPresentationMode = function (mode) {
            return mode !== PRESENTATION_MODE && webkitSupportsPresentationMode.call(this, mode);
        };
        videoPrototype.webkitSetPresentationMode = function (mode) {
            if (mode !== PRESENTATION_MODE) {
                webkitSetPresentationMode.call(this, mode);
            }
        };
    }

    // The engine's own controls do not call the methods above.
    addDeepListener('loadedmetadata', ({ target }) => {
        if (target instanceof HTMLVideoElement) {
            target.disablePictureInPicture = true;
        }
    });
}
