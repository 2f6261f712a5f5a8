import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type WebViewEvent = {
    viewId: string;
    type: 'dialog' | 'popupOpen' | 'popupRequest' | 'popupCommit' | 'popupError' | 'popupClose';
    /** The main-frame URL for popupRequest and popupCommit, and otherwise empty. */
    url: string;
};

/** Each `viewId` is the `nativeID` of a web view. Unlike props, these calls reach a paused Android activity. */
export interface Spec extends TurboModule {
    /** `name` is a file in assets/sounds, without its extension. */
    playSound(name: string): void;
    playHaptic(): void;
    /** Deletes cookies, cache and site storage. */
    clearBrowsingData(): Promise<void>;

    /** iOS only. Selects the audio session category. */
    setBackgroundPlayEnabled(isEnabled: boolean): void;
    /** Android only. Starts or updates the media session, which receives the buttons of a headset. */
    updateMediaSession(isPlaying: boolean): void;
    releaseMediaSession(): void;
    /** Android only. 'play', 'pause' or 'stop' from the media session, and 'pause' when headphones are disconnected. */
    readonly onMediaAction: CodegenTypes.EventEmitter<string>;

    /** Android only. Starts ACTION_VIEW with CATEGORY_BROWSABLE, and rejects if no activity matches. */
    openBrowsableUrl(url: string): Promise<void>;
    /** Android only. Rejects if no other browser is installed. */
    openInOtherBrowser(url: string): Promise<void>;

    /** Decodes the document at `uri` as UTF-8. Resolves to no string if it is over `maxByteCount`. */
    readTextFile(uri: string, maxByteCount: number): Promise<string | null>;
    /** Writes `text` as UTF-8, and resolves to the file's URI. */
    writeTemporaryFile(name: string, text: string, hasByteOrderMark: boolean): Promise<string>;
    /** Deletes every file of `writeTemporaryFile`, including one that a killed process left. */
    deleteTemporaryFiles(): void;

    /** May precede the view's mount. `popupScript` runs first in every frame of the view's popups. */
    configureWebView(
        viewId: string,
        isInteractive: boolean,
        canShowDialog: boolean,
        shouldKeepVisible: boolean,
        popupScript: string,
    ): void;
    /** Discards the view's configuration and closes its popup. */
    releaseWebView(viewId: string): void;
    closePopup(viewId: string): void;
    /** Android only. */
    evaluateScript(viewId: string, script: string): void;
    readonly onWebViewEvent: CodegenTypes.EventEmitter<WebViewEvent>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeDevice');
