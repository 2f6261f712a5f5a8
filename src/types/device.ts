import type { ComponentType } from 'react';
import type { Files } from './files';
import type { PageViewProps } from './page';
import type { ReaderViewProps } from './reader';
import type { ReminderSound, ThemeMode } from './settings';

export type Unsubscribe = () => void;
export type CancelTimeout = () => void;

export interface Store {
    /** A missing key maps to null. */
    getMany(keys: string[]): Promise<Record<string, string | null>>;
    /** Atomic: either every entry is written or none is. */
    setMany(entries: Record<string, string>): Promise<void>;
    removeMany(keys: string[]): Promise<void>;
    getAllKeys(): Promise<string[]>;
}

export interface Alerts {
    playSound(sound: ReminderSound): void;
    vibrateDevice(): void;
}

interface Haptics {
    playImpact(): void;
}

export interface Clock {
    /** Epoch milliseconds. */
    getTime(): number;
    /** The IANA name. Slow on phones: call it on launch and on return to the foreground. */
    getTimeZone(): string;
    scheduleTimeout(callback: () => void, delayMs: number): CancelTimeout;
}

export type LifecycleState = 'active' | 'inactive' | 'background';

export interface Lifecycle {
    getState(): LifecycleState;
    subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}

export interface Network {
    isOnline(): boolean;
    subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface ScreenReader {
    isEnabled(): boolean;
    subscribe(listener: () => void): Unsubscribe;
}

export interface Links {
    /** The link that launched the app, unvalidated. */
    getInitialUrl(): Promise<string | null>;
    /** Links that arrive while the app is running, unvalidated. */
    subscribe(listener: (url: string) => void): Unsubscribe;
    /** Opens another app's URL; for an intent: link, pass its data URI. Rejects when no app handles it. */
    openExternalUrl(url: string): Promise<void>;
    /** Opens an http(s) URL outside Awhile. Rejects when there is no other browser. */
    openInOtherBrowser(url: string): Promise<void>;
    copyUrl(url: string): Promise<void>;
    shareUrl(url: string): Promise<void>;
    openAppSettings(): Promise<void>;
    /** Null where the app cannot be the default browser. */
    openDefaultBrowserSettings: (() => Promise<void>) | null;
}

export interface ReminderNotification {
    title: string;
    body: string;
    sound: ReminderSound;
}

export interface MediaNotification {
    /** Untrusted page text. */
    title: string;
    domain: string;
    isPlaying: boolean;
}

export type MediaAction = 'play' | 'pause' | 'stop';

export interface Notifications {
    /** The two permission calls and `showReminder` may reject. */
    hasPermission(): Promise<boolean>;
    requestPermission(): Promise<boolean>;
    showReminder(reminder: ReminderNotification): Promise<void>;
    /** Shows or updates the media notification, foreground service and media session; null removes them. */
    setMediaNotification(notification: MediaNotification | null): void;
    /** The buttons of the notification and of a headset. Disconnected headphones send 'pause' at any time. */
    subscribeToMediaActions(listener: (action: MediaAction) => void): Unsubscribe;
}

export interface Media {
    /** Whether the engine may keep playing while the app is in the background. */
    setBackgroundPlayEnabled(isEnabled: boolean): void;
}

/** Everything that the app needs from its host. Each entry point builds one. */
export interface Device {
    store: Store;
    alerts: Alerts;
    haptics: Haptics;
    clock: Clock;
    lifecycle: Lifecycle;
    network: Network;
    screenReader: ScreenReader;
    links: Links;
    files: Files;
    notifications: Notifications;
    media: Media;
    PageView: ComponentType<PageViewProps>;
    /** Shows a document with JavaScript off. */
    ReaderView: ComponentType<ReaderViewProps>;
    /** Applies the app's theme to pages and system dialogs. */
    setThemeMode(themeMode: ThemeMode): void;
    /** Deletes cookies, cache and site storage. */
    clearBrowsingData(): Promise<void>;
}
