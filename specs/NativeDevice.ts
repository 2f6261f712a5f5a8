import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
    /** `name` is a file in assets/sounds, without its extension. */
    playSound(name: string): void;
    playHaptic(): void;
    /** Deletes cookies, cache and site storage. */
    clearBrowsingData(): Promise<void>;
    setBackgroundPlayEnabled(isEnabled: boolean): void;
    /**
     * Runs `script` in the web view whose `nativeID` is `viewId`. Android only: there, React Native
     * defers `injectJavaScript` until the activity resumes.
     */
    evaluateScript(viewId: string, script: string): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeDevice');
