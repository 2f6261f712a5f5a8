declare module 'pngjs' {
    export const PNG: { sync: { read(file: Buffer): { width: number; height: number; data: Buffer } } };
}

interface Window {
    /** The JSON strings that the page script has posted. */
    postedMessages: string[];
    /** The source of sound in a media fixture. */
    player: HTMLMediaElement | AudioContext;
}
