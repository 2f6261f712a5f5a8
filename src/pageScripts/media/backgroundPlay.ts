import { addGlobalListener } from '../dom/listeners';
import { Document, Object } from '../globals';
import { observeInterruptions, replayInterruptedVideo } from './interruptions';

const VISIBLE_PROPERTY_VALUES = {
    hidden: false,
    visibilityState: 'visible',
    webkitHidden: false,
    webkitVisibilityState: 'visible',
};

let isEnabled = false;

export function setBackgroundPlayEnabled(shouldEnable: boolean): void {
    isEnabled = shouldEnable;
}

export function installBackgroundPlay(): void {
    const getNativeHidden = getDocumentGetter('hidden');
    Object.entries(VISIBLE_PROPERTY_VALUES).forEach(([name, value]) => overrideProperty(name, value));
    observeInterruptions();

    addGlobalListener(window, 'visibilitychange', event => {
        if (isEnabled) {
            event.stopImmediatePropagation();
            replayInterruptedVideo(getNativeHidden?.call(document) === true);
        }
    });
    addGlobalListener(window, 'webkitvisibilitychange', event => {
        if (isEnabled) {
            event.stopImmediatePropagation();
        }
    });
}

function getDocumentGetter(name: string): (() => unknown) | undefined {
    return Object.getOwnPropertyDescriptor(Document.prototype, name)?.get;
}

function overrideProperty(name: string, visibleValue: unknown): void {
    const getNativeValue = getDocumentGetter(name);
    if (getNativeValue) {
        Object.defineProperty(Document.prototype, name, {
            get(this: Document) {
                return isEnabled ? visibleValue : getNativeValue.call(this);
            },
        });
    }
}
