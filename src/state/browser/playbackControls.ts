import type { MediaAction } from '../../types/device';
import type { Runtime } from '../runtime';
import type { PageHandles } from './pageHandles';

/** The buttons of the media notification. */
export function createPlaybackControls({ getState, dispatch }: Runtime, pages: PageHandles) {
    function handleMediaAction(action: MediaAction) {
        pages.sendCommand(getState().browser.playbackTabId, { type: action === 'play' ? 'resumeMedia' : 'pauseMedia' });
        if (action === 'stop') {
            dispatch({ type: 'playbackStopped' });
        }
    }

    return { handleMediaAction, stopPlayback: () => handleMediaAction('stop') };
}
