import type { Media } from '../src/types/device';

interface FakeMedia extends Media {
    isBackgroundPlayEnabled(): boolean;
}

export function createFakeMedia(): FakeMedia {
    let isBackgroundPlayEnabled = false;

    return {
        isBackgroundPlayEnabled: () => isBackgroundPlayEnabled,
        setBackgroundPlayEnabled(isEnabled) {
            isBackgroundPlayEnabled = isEnabled;
        },
    };
}
