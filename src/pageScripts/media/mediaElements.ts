import { addDeepListener, findShadowRoots } from '../dom/shadowRoots';
import { HTMLMediaElement, Object, Promise, WeakSet } from '../globals';
import { createElementPlayer } from './elementPlayer';
import { createSuspensionError, handlePlayerChange, isMediaSuspended } from './players';

const STATE_EVENT_TYPES = ['play', 'playing', 'pause', 'emptied', 'error', 'seeking', 'timeupdate', 'volumechange'];

const trackedElements = new WeakSet<HTMLMediaElement>();

export function trackMediaElements(): void {
    addDeepListener('play', ({ target }) => trackElement(target));
    // The events of a detached element reach no root, so it is tracked when the page starts it.
    wrapPlayMethod();
    wrapAutoplaySetter();
    // An Android WebView without document-start scripts runs this one after the page's own.
    for (const root of [document, ...findShadowRoots(document)]) {
        root.querySelectorAll('audio, video').forEach(trackElement);
    }
}

function trackElement(element: EventTarget | null): void {
    if (!(element instanceof HTMLMediaElement) || trackedElements.has(element)) {
        return;
    }
    trackedElements.add(element);
    const player = createElementPlayer(element);
    STATE_EVENT_TYPES.forEach(type => element.addEventListener(type, () => handlePlayerChange(player)));
    handlePlayerChange(player);
}

function wrapPlayMethod(): void {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
        trackElement(this);
        return isMediaSuspended() ? Promise.reject(createSuspensionError()) : play.call(this);
    };
}

function wrapAutoplaySetter(): void {
    const descriptor = Object.getOwnPropertyDescriptor(HTMLMediaElement.prototype, 'autoplay');
    Object.defineProperty(HTMLMediaElement.prototype, 'autoplay', {
        set(this: HTMLMediaElement, isAutoplay: boolean) {
            trackElement(this);
            descriptor?.set?.call(this, isAutoplay);
        },
    });
}
