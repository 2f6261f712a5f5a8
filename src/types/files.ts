export interface TextFile {
    name: string;
    mimeType: string;
    text: string;
    /** Not part of `text`, because iOS drops a leading U+FEFF when it converts a string. */
    hasByteOrderMark: boolean;
}

export type OpenFileResult = { kind: 'opened'; text: string } | { kind: 'canceled' } | { kind: 'tooLarge' };

/** The system's file dialogs, for UTF-8 text. iOS cannot present one while a Modal is presenting or dismissing. */
export interface Files {
    /** Resolves to false if the user cancels. */
    saveTextFile(file: TextFile): Promise<boolean>;
    openTextFile(maxByteCount: number): Promise<OpenFileResult>;
}
