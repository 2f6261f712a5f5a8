// Members that the DOM library omits. Each is absent from at least one supported engine.

interface Window {
    ReactNativeWebView?: { postMessage(data: string): void };
}

interface Document {
    readonly webkitFullscreenElement?: Element | null;
    webkitExitFullscreen?(): void;
}

interface HTMLMediaElement {
    readonly audioTracks?: { length: number };
    readonly webkitAudioDecodedByteCount?: number;
}

interface HTMLVideoElement {
    webkitExitFullscreen?(): void;
    webkitSetPresentationMode?(mode: string): void;
    webkitSupportsPresentationMode?(mode: string): boolean;
}
